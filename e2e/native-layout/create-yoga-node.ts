import { camelCase, upperFirst } from 'es-toolkit';
import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

import type { LayoutNode } from './read-layout-tree';

const EDGES = { top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom, left: Edge.Left };

function parseLength(value: string) {
  if (value.endsWith('%')) return value as `${number}%`;
  return value.endsWith('px') ? parseFloat(value) : undefined;
}

/** `flex-start` selects `values.FlexStart`. */
function parseKeyword(values: object, keyword: string) {
  return values[upperFirst(camelCase(keyword))];
}

function applyStyle(node: Node, style: LayoutNode['style']) {
  const isFlex = style.display === 'flex';
  node.setFlexDirection(
    isFlex ? parseKeyword(FlexDirection, style['flex-direction']) : FlexDirection.Column,
  );
  node.setFlexWrap(style['flex-wrap'] === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
  node.setJustifyContent(parseKeyword(Justify, style['justify-content']) ?? Justify.FlexStart);
  node.setAlignItems(parseKeyword(Align, style['align-items']) ?? Align.Stretch);
  node.setAlignSelf(parseKeyword(Align, style['align-self']));
  node.setFlexGrow(Number(style['flex-grow']));
  node.setFlexShrink(Number(style['flex-shrink']));
  // `flex: 1` has a basis of 0% in CSS and of 0 points in React Native.
  node.setFlexBasis(
    style['flex-basis'] === '0%' ? 0 : (parseLength(style['flex-basis']) ?? 'auto'),
  );
  node.setWidth(parseLength(style.width));
  node.setHeight(parseLength(style.height));
  // react-native-web sets both minimums to 0, where React Native leaves them undefined.
  node.setMinWidth(parseLength(style['min-width']) || undefined);
  node.setMinHeight(parseLength(style['min-height']) || undefined);
  node.setMaxWidth(parseLength(style['max-width']));
  node.setMaxHeight(parseLength(style['max-height']));
  node.setGap(Gutter.Row, parseLength(style['row-gap']));
  node.setGap(Gutter.Column, parseLength(style['column-gap']));
  node.setOverflow(
    [style['overflow-x'], style['overflow-y']].includes('auto')
      ? Overflow.Scroll
      : Overflow.Visible,
  );
  node.setPositionType(
    ['absolute', 'fixed'].includes(style.position) ? PositionType.Absolute : PositionType.Relative,
  );
  for (const [name, edge] of Object.entries(EDGES)) {
    node.setMargin(edge, parseLength(style[`margin-${name}`]));
    node.setPadding(edge, parseLength(style[`padding-${name}`]));
    node.setBorder(
      edge,
      style[`border-${name}-style`] === 'none' ? 0 : parseFloat(style[`border-${name}-width`]),
    );
    node.setPosition(edge, parseLength(style[name]));
  }
}

/** At the browser's width a leaf has the browser's height; at any other, its lines are estimated. */
function measureContent(
  { content, style, ...size }: LayoutNode,
  availableWidth: number,
  widthMode: MeasureMode,
) {
  const sumPadding = (...names: string[]) =>
    names.reduce((sum, name) => sum + parseFloat(style[`padding-${name}`]), 0);
  const unwrappedWidth = content.unwrappedWidth - sumPadding('left', 'right');
  const width =
    widthMode === MeasureMode.Undefined ? unwrappedWidth : Math.min(availableWidth, unwrappedWidth);
  const browserWidth = Math.min(size.width - sumPadding('left', 'right'), unwrappedWidth);
  if (Math.abs(width - browserWidth) < 2) {
    return { width, height: size.height - sumPadding('top', 'bottom') };
  }
  return { width, height: Math.ceil(unwrappedWidth / Math.max(1, width)) * content.lineHeight };
}

export function createYogaNode(layoutNode: LayoutNode, createNode: () => Node): Node {
  const node = createNode();
  applyStyle(node, layoutNode.style);
  if (layoutNode.style.position === 'fixed') {
    // This is a Modal, which the platform sizes to the window.
    node.setWidth(layoutNode.width);
    node.setHeight(layoutNode.height);
  }
  if (layoutNode.content) {
    node.setMeasureFunc((availableWidth, widthMode) =>
      measureContent(layoutNode, availableWidth, widthMode),
    );
  }
  layoutNode.children.forEach((child, index) =>
    node.insertChild(createYogaNode(child, createNode), index),
  );
  return node;
}
