import DocumentPage from '../../Documents/DocumentPage/DocumentPage';

export default function FileViewer({ route }) {
  return <DocumentPage itemType="file" itemId={route.params.fileId} />;
}
