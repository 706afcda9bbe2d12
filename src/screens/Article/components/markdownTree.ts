/** Helpers for the syntax tree. `parents` is ordered from nearest to root. */
import type { ASTNode } from 'react-native-markdown-display';

const SOURCES_TITLE = 'Sources';

export function isHeading(node: ASTNode): boolean {
  return node.type.startsWith('heading');
}

export function getPlainText(node: ASTNode): string {
  return node.type === 'text'
    ? node.content
    : node.children.map(getPlainText).join('');
}

/** Whether the node is under the heading that ends every article. */
export function isInSources(node: ASTNode, parents: ASTNode[]): boolean {
  const [root, block = node] = [...parents].reverse();
  const heading = root?.children.slice(0, block.index).filter(isHeading).pop();
  return heading !== undefined && getPlainText(heading) === SOURCES_TITLE;
}

/** Whether `textGroup` is a numbered item that opens with a bold line. */
export function hasStepTitle(textGroup: ASTNode, parents: ASTNode[]): boolean {
  const [first, second] = textGroup.children;
  return (
    parents[1]?.type === 'ordered_list' &&
    first?.type === 'strong' &&
    (second === undefined || second.type === 'softbreak')
  );
}
