import { memo, useMemo } from 'react';
import { Text, View, useWindowDimensions } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useLook } from '../../../Theme';
import bookStyles from './BookTextStyles';

// The replacements would turn a by-law's clause (c) into a copyright sign.
const parser = MarkdownIt({ typographer: true }).disable('replacements');

const heading = (node, children, parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingBlock}>
    {children}
  </View>
);

// Links and pictures are shown as words alone, so that a book can reach nothing outside itself.
const rules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  image: ({ key, attributes: { alt } }, children, parents, styles) => (
    <Text key={key} style={styles.pictureNote}>
      {alt ? `[Picture: ${alt}]` : '[Picture]'}
    </Text>
  ),
  // An author's line ends would leave ragged lines on a narrow screen.
  softbreak: (node, children, parents, styles, inherited) => (
    <Text key={node.key} style={inherited}>
      {' '}
    </Text>
  ),
};

function BookText({ markdown, fontSize }) {
  const look = useLook();
  const { fontScale } = useWindowDimensions();
  const styles = useMemo(() => bookStyles(look, fontSize, fontScale), [look, fontSize, fontScale]);
  return (
    <Markdown markdownit={parser} rules={rules} style={styles}>
      {markdown}
    </Markdown>
  );
}

export default memo(BookText);
