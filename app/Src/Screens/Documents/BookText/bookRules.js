import { ScrollView, Text, View } from 'react-native';

// Any other word in angle brackets is the author's own, such as <Name>.
const MARKUP =
  /^<(!--|\/?(a|b|i|u|p|em|strong|sub|sup|small|span|font|div|center|h\d|[ou]l|li|table|tbody|thead|t[rdh])[\s/>])/i;
const LINE_END = /^<(br|\/(li|tr))\b/i;

const heading = (node, children, parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingBlock}>
    {children}
  </View>
);

const image = ({ key, attributes: { alt } }, children, parents, styles) => (
  <Text key={key} style={styles.pictureNote}>
    {alt ? `[Picture: ${alt}]` : '[Picture]'}
  </Text>
);

function wordsOfTag(tag) {
  if (/^<img\b/i.test(tag)) return '[Picture]';
  if (LINE_END.test(tag)) return '\n';
  return MARKUP.test(tag) ? '' : tag;
}

const shownAs = (wordsOf) =>
  function words({ key, content }, children, parents, styles, inherited) {
    return (
      <Text key={key} style={inherited}>
        {wordsOf(content)}
      </Text>
    );
  };

// The library's own rule gives bullets to a numbered list that is inside a bulleted one.
const listItem = ({ key, index, markup }, children, [list], styles) => (
  <View key={key} style={styles.list_item}>
    <Text style={styles.itemMarker}>
      {list.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + index}${markup}` : '•'}
    </Text>
    <View style={styles.itemWords}>{children}</View>
  </View>
);

// Two cells that do not fit side by side read well one under the other. More must scroll.
function table({ key, children: [head] }, children, parents, styles) {
  const columns = head.children[0].children.length;
  if (columns <= 2) return <View key={key}>{children}</View>;
  const width = columns * (styles.td.minWidth + 1);
  return (
    <ScrollView
      key={key}
      horizontal
      persistentScrollbar
      tabIndex={0}
      contentContainerStyle={[styles.tableRows, { width }]}
    >
      {children}
    </ScrollView>
  );
}

/** Links and pictures are shown as words alone, so that a book can reach nothing outside itself. */
export default {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <View key={node.key}>{children}</View>,
  image,
  html_inline: shownAs(wordsOfTag),
  // An author's line ends would leave ragged lines on a narrow screen.
  softbreak: shownAs(() => ' '),
  list_item: listItem,
  table,
};
