import { BinderIcon } from '@/components/ui/BinderMarks';
import type { Option } from '@/components/ui/OptionSheet';
import type { Binder } from '@/models/binder';
import { formatBinderPath, getBinderPath, getDescendantBinders } from '@/models/binderTree';

/** Returns an option for each selectable binder, with each parent before its children. */
export function createBinderOptions(
  binders: Binder[],
  isSelectable: (binder: Binder) => boolean,
): Option<string | null>[] {
  return getDescendantBinders(binders, null)
    .filter(isSelectable)
    .map((binder) => ({
      value: binder.id,
      title: binder.name,
      subtitle:
        binder.parentId === null
          ? undefined
          : `In ${formatBinderPath(getBinderPath(binders, binder.parentId))}`,
      leading: <BinderIcon binder={binder} />,
    }));
}
