import { useState } from 'react';
import { ScrollView } from 'react-native';
import { IconButton, Page, Segmented, Sheet } from '../../../Components';
import { useLastPage } from '../../../Hooks/content/useLastPage';
import { useTextSize } from '../../../Hooks/content/useTextSize';
import BookText from '../BookText/BookText';
import PageBar from '../PageBar/PageBar';
import useStyles from './MarkdownPagesStyles';

const TEXT_SIZES = [
  { value: 'small', label: 'Small', fontSize: 15 },
  { value: 'medium', label: 'Medium', fontSize: 17 },
  { value: 'large', label: 'Large', fontSize: 22 },
];

export default function MarkdownPages({ header, note, itemId, book: { pages, contents } }) {
  const styles = useStyles();
  const [page, turnTo] = useLastPage(itemId, pages.length);
  const [textSize, setTextSize] = useTextSize();
  const [sizing, setSizing] = useState(false);
  const { fontSize } = TEXT_SIZES.find(({ value }) => value === textSize);

  return (
    <Page
      {...header}
      scroll={false}
      headerAction={
        <IconButton filled icon="text" label="Text size" onPress={() => setSizing(true)} />
      }
    >
      <ScrollView key={page} tabIndex={0} contentContainerStyle={styles.page}>
        {note}
        <BookText markdown={pages[page - 1]} fontSize={fontSize} />
      </ScrollView>
      <PageBar page={page} pageCount={pages.length} contents={contents} onTurn={turnTo} />
      <Sheet visible={sizing} title="Text size" onClose={() => setSizing(false)}>
        <Segmented label="Text size" options={TEXT_SIZES} value={textSize} onChange={setTextSize} />
      </Sheet>
    </Page>
  );
}
