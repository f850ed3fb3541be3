import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFStream,
  type PDFContext,
  type PDFObject,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';
import { decodeContent } from './contentStreams';

/** The resource types that can hold content. The others, such as default colour spaces, apply without being named. */
const CONTENT_RESOURCE_TYPES = ['XObject', 'Pattern', 'Shading', 'Font', 'ExtGState', 'Properties'];
const NAME_TOKEN = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g;

function listChildren(object: PDFObject | undefined): PDFObject[] {
  if (object instanceof PDFStream) return object.dict.values();
  if (object instanceof PDFDict) return object.values();
  return object instanceof PDFArray ? object.asArray() : [];
}

function listNames(context: PDFContext, content: PDFObject | undefined): PDFName[] {
  const tokens = new Set(decodeContent(context, content).match(NAME_TOKEN));
  return [...tokens].map((token) => PDFName.of(token.slice(1)));
}

/** Returns the content of a form or a Type 3 font, which may name resources. */
function getNestedContent(object: PDFObject | undefined): PDFObject | undefined {
  if (object instanceof PDFDict) return object.get(PDFName.of('CharProcs'));
  return object instanceof PDFStream && object.dict.has(PDFName.of('BBox')) ? object : undefined;
}

function getDictionary(object: PDFObject | undefined): PDFDict | undefined {
  if (object instanceof PDFStream) return object.dict;
  return object instanceof PDFDict ? object : undefined;
}

function selectUsedResources(resources: PDFDict, content: PDFObject | undefined): PDFDict {
  const { context } = resources;
  const tables = CONTENT_RESOURCE_TYPES.map(PDFName.of).map((type) => ({
    type,
    available: getDictionary(resources.lookup(type)),
    used: context.obj({}),
  }));
  const names = new Set(listNames(context, content));
  for (const name of names) {
    for (const { available, used } of tables) {
      const reference = available?.get(name);
      if (!reference) continue;
      used.set(name, reference);
      const resource = context.lookup(reference);
      // A form without resources of its own uses those of its parent.
      if (getDictionary(resource)?.has(PDFName.Resources)) continue;
      for (const nestedName of listNames(context, getNestedContent(resource))) names.add(nestedName);
    }
  }
  const usedResources = resources.clone();
  for (const { type, used } of tables) usedResources.set(type, used);
  return usedResources;
}

/** Removes the resources that `page` and the forms on it do not use. Many PDFs share one dictionary between pages. */
export function pruneResources(page: PDFPageLeaf): void {
  const { context } = page;
  const pageResources = page.Resources() ?? context.obj({});
  page.set(PDFName.Resources, selectUsedResources(pageResources, page.get(PDFName.Contents)));
  const reachableObjects = new Set([page.Resources(), page.Annots()].map((object) => context.lookup(object)));
  for (const object of reachableObjects) {
    const dictionary = getDictionary(object);
    const resources = getDictionary(dictionary?.lookup(PDFName.Resources));
    if (resources)
      dictionary?.set(PDFName.Resources, selectUsedResources(resources, getNestedContent(object)));
    for (const child of listChildren(object)) reachableObjects.add(context.lookup(child));
  }
}
