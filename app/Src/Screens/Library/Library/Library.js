import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { PDF_TYPE } from '#protocol/content';
import { List } from '../../../Components';
import { sizeInWords } from '../../../Helpers/sizeInWords';
import { useLodgeList } from '../../../Hooks/content/useLodgeList';
import DocumentRow from '../../Documents/DocumentRow/DocumentRow';

const EMPTY = {
  icon: 'library-outline',
  title: 'No books yet',
  message: 'Books that your lodge publishes for your degree will appear here.',
};

// On Hermes, localeCompare sets up one of these for every comparison.
const alphabet = new Intl.Collator();

function BookRow({ book }) {
  const navigation = useNavigation();
  return (
    <DocumentRow
      itemType="book"
      item={book}
      icon="book-outline"
      subtitle={`${book.mimeType === PDF_TYPE ? 'PDF' : 'Book'} · ${sizeInWords(book.sizeBytes)}`}
      onOpen={() => navigation.navigate('Reader', { bookId: book.id })}
    />
  );
}

const renderBook = ({ item }) => <BookRow book={item} />;

export default function Library() {
  const { items, listState } = useLodgeList('books');
  const books = useMemo(
    () => [...items].sort((a, b) => alphabet.compare(a.title, b.title)),
    [items],
  );
  return <List inTabs {...listState} data={books} renderItem={renderBook} empty={EMPTY} />;
}
