import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import type {
  ASTNode,
  RenderFunction,
  RenderRules,
} from 'react-native-markdown-display';
import { Card } from '../../../components/Card';
import { StepCard } from '../../../components/guide/StepCard';
import { WarningCard } from '../../../components/guide/WarningCard';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { ArticleLink } from './ArticleLink';
import { Illustration } from './Illustration';
import {
  getPlainText,
  hasStepTitle,
  isHeading,
  isInSources,
} from './markdownTree';

export interface Section {
  title: string;
  /** The heading's distance from the top of the article. */
  offsetY: number;
}

export interface MarkdownOptions {
  svgsByName: Record<string, string>;
  onSectionLayout(index: number, section: Section): void;
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const renderStack: RenderFunction = (node, children) => (
  <View key={node.key} style={styles.stack}>
    {children}
  </View>
);

function getTextProps(node: ASTNode, parents: ASTNode[]) {
  if (parents.some(isHeading)) {
    return { variant: 'title', role: 'heading' } as const;
  }
  if (parents.some(({ type }) => type === 'blockquote')) {
    return { variant: 'bodyStrong', color: 'danger' } as const;
  }
  return isInSources(node, parents)
    ? ({ variant: 'caption', color: 'textSecondary' } as const)
    : ({ variant: 'body' } as const);
}

const renderTextGroup: RenderFunction = (node, children, parents) => {
  if (!hasStepTitle(node, parents)) {
    return (
      <Text key={node.key} {...getTextProps(node, parents)}>
        {children}
      </Text>
    );
  }
  const [title, , ...explanation] = children;
  return (
    <Fragment key={node.key}>
      <Text variant="heading">{title}</Text>
      {explanation.length > 0 && <Text>{explanation}</Text>}
    </Fragment>
  );
};

/** The heading font is bold already, and Android drops it if given a weight. */
const renderStrong: RenderFunction = (node, children, parents) => {
  const [textGroup, ...groupParents] = parents;
  const isStepTitle =
    node.index === 0 && textGroup && hasStepTitle(textGroup, groupParents);
  const isHeadingFont = isStepTitle || parents.some(isHeading);
  return (
    <NativeText key={node.key} style={!isHeadingFont && styles.strong}>
      {children}
    </NativeText>
  );
};

const renderBulletList: RenderFunction = (node, children, parents) =>
  isInSources(node, parents) ? (
    <View key={node.key} style={styles.sources}>
      {children}
    </View>
  ) : (
    <Card key={node.key}>{children}</Card>
  );

const renderListItem: RenderFunction = (node, children, parents) => {
  const [list] = parents;
  if (list?.type === 'ordered_list') {
    const stepNumber = Number(list.attributes.start ?? 1) + node.index;
    return (
      <StepCard key={node.key} stepNumber={stepNumber}>
        {children}
      </StepCard>
    );
  }
  return (
    <View key={node.key} style={styles.bulletItem}>
      <Text {...getTextProps(node, parents)} color="primary" aria-hidden>
        •
      </Text>
      <View style={styles.bulletBody}>{children}</View>
    </View>
  );
};

/** Replaces every default rule that would load an image or open a URL. */
export function createMarkdownRules({
  svgsByName,
  onSectionLayout,
}: MarkdownOptions): RenderRules {
  const renderHeading = (node: ASTNode, children: ReactNode[]): ReactNode => (
    <View
      key={node.key}
      style={styles.heading}
      onLayout={({ nativeEvent }) =>
        onSectionLayout(node.index, {
          title: getPlainText(node),
          offsetY: nativeEvent.layout.y,
        })
      }
    >
      {children}
    </View>
  );

  return {
    ...Object.fromEntries(
      [1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading]),
    ),
    body: renderStack,
    paragraph: renderChildren,
    textgroup: renderTextGroup,
    text: (node) => node.content,
    softbreak: () => ' ',
    strong: renderStrong,
    ordered_list: renderStack,
    bullet_list: renderBulletList,
    list_item: renderListItem,
    blockquote: (node, children) => (
      <WarningCard key={node.key}>{children}</WarningCard>
    ),
    link: (node, children) => (
      <ArticleLink key={node.key} url={node.attributes.href}>
        {children}
      </ArticleLink>
    ),
    blocklink: (node, children) => (
      <Fragment key={node.key}>{children}</Fragment>
    ),
    image: ({ key, attributes: { src, alt } }) => (
      <Illustration
        key={key}
        svg={Object.hasOwn(svgsByName, src) ? svgsByName[src] : undefined}
        altText={alt}
      />
    ),
  };
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  heading: { marginTop: spacing.sm },
  strong: { fontWeight: '700' },
  sources: { gap: spacing.xs },
  bulletItem: { flexDirection: 'row', gap: spacing.sm },
  bulletBody: { flex: 1, gap: spacing.sm },
});
