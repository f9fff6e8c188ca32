import type { Page } from '@playwright/test';
import { Errata, loadYoga, type Node } from 'yoga-layout/load';

import { createYogaNode } from './create-yoga-node';
import { readLayoutTree, type LayoutNode } from './read-layout-tree';

const TOLERANCE_PX = 4;

/** Lists the innermost elements that differ, since they explain their ancestors. */
function listDifferences({ label, width, height, children }: LayoutNode, yogaNode: Node): string[] {
  const childDifferences = children.flatMap((child, index) =>
    listDifferences(child, yogaNode.getChild(index)),
  );
  const layout = yogaNode.getComputedLayout();
  const isSame =
    Math.max(Math.abs(layout.width - width), Math.abs(layout.height - height)) <= TOLERANCE_PX;
  if (isSame || label === '' || childDifferences.length > 0) {
    return childDifferences;
  }
  return [
    `"${label}": ${width}x${height} in the browser, ${layout.width}x${layout.height} in Yoga`,
  ];
}

/**
 * Lays the page out again with Yoga, configured as in React Native, whose flexbox differs from a
 * browser's: for example, a child with `flexGrow` can stretch a parent that has no size of its own.
 */
export async function findLayoutDifferences(page: Page): Promise<string[]> {
  const tree = await page.evaluate(readLayoutTree);
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  const root = createYogaNode(tree, () => yoga.Node.create(config));
  root.calculateLayout(tree.width, tree.height);
  return listDifferences(tree, root);
}
