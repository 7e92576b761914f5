import DocumentPage from '../../Documents/DocumentPage/DocumentPage';

export default function Reader({ route }) {
  return <DocumentPage itemType="book" itemId={route.params.bookId} />;
}
