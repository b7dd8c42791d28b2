import {useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {spacing} from 'theme';
import PdfPageView from './PdfPageView';

export default function PdfDocumentView({path, password, onError}) {
  const [pageCount, setPageCount] = useState(1);
  const {width, height} = useWindowDimensions();

  return (
    <FlatList
      data={Array.from({length: pageCount}, (_, pageIndex) => pageIndex)}
      keyExtractor={String}
      initialNumToRender={1}
      windowSize={3}
      contentContainerStyle={{gap: spacing.sm}}
      renderItem={({item: pageIndex}) => (
        <PdfPageView
          path={path}
          password={password}
          pageIndex={pageIndex}
          width={width}
          height={height}
          onError={onError}
          onPageCount={setPageCount}
        />
      )}
    />
  );
}
