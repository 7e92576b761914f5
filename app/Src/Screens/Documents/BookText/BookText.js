import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useLook } from '../../../Theme';
import bookRules from './bookRules';
import bookStyles from './BookTextStyles';

// The replacements would turn a by-law's clause (c) into a copyright sign. HTML is read a tag at a
// time, never as a block, so that the words between the tags stay.
const parser = MarkdownIt({ typographer: true, html: true }).disable([
  'replacements',
  'html_block',
]);

function BookText({ markdown, fontSize }) {
  const look = useLook();
  const { fontScale } = useWindowDimensions();
  const styles = useMemo(() => bookStyles(look, fontSize, fontScale), [look, fontSize, fontScale]);
  return (
    <Markdown markdownit={parser} rules={bookRules} style={styles}>
      {markdown}
    </Markdown>
  );
}

export default memo(BookText);
