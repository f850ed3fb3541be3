import type { Binder } from './binder';

type BinderNode = Pick<Binder, 'id' | 'parentId'>;

/** Returns the binders from the root down to `binderId`, or an empty array for an unknown id. */
export function getBinderPath<Node extends BinderNode>(binders: Node[], binderId: string | null): Node[] {
  const binder = binders.find(({ id }) => id === binderId);
  return binder ? [...getBinderPath(binders, binder.parentId), binder] : [];
}

/** Returns the descendants of `parentId` in depth-first order; null returns every binder. */
export function getDescendantBinders<Node extends BinderNode>(
  binders: Node[],
  parentId: string | null,
): Node[] {
  return binders
    .filter((binder) => binder.parentId === parentId)
    .flatMap((binder) => [binder, ...getDescendantBinders(binders, binder.id)]);
}
