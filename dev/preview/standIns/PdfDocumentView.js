import {useState} from 'react';
import {FlatList} from 'react-native';
import {spacing} from 'theme';
import PdfPageView from './PdfPageView';

export default function PdfDocumentView({path, password, onError}) {
  const [pageCount, setPageCount] = useState(1);
  const [size, setSize] = useState(null);

  return (
    <FlatList
      onLayout={event => setSize(event.nativeEvent.layout)}
      data={Array.from(
        {length: size ? pageCount : 0},
        (_, pageIndex) => pageIndex,
      )}
      keyExtractor={String}
      initialNumToRender={1}
      windowSize={3}
      contentContainerStyle={{gap: spacing.sm}}
      renderItem={({item: pageIndex}) => (
        <PdfPageView
          path={path}
          password={password}
          pageIndex={pageIndex}
          width={size.width}
          height={size.height}
          onError={onError}
          onPageCount={setPageCount}
        />
      )}
    />
  );
}
