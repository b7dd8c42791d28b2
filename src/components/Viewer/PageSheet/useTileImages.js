import {useEffect, useMemo, useState} from 'react';
import {PixelRatio} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsAwaitingPdf} from 'store/pdf/source';
import {fetchTile, listVisibleTiles} from 'store/projectSync/tiles';
import {getVisibleRegion} from './detailRegion';

const getTileKey = ({level, column, row}) => `${level}/${column}/${row}`;

/**
 * Lays the server's tiles over `pageImages` while a project sheet's PDF downloads, and removes
 * them once the PDF's own rendering is sharp, so that the change is not visible.
 */
export function useTileImages(documentId, camera, pageImages) {
  const dispatch = useDispatch();
  const {pageSize, transform, size} = camera;
  const isAwaitingPdf = useSelector(state =>
    selectIsAwaitingPdf(state, documentId),
  );
  const [imagesByKey, setImagesByKey] = useState(null);
  const isFinished =
    !isAwaitingPdf && (imagesByKey === null || pageImages.isSharp);

  const tiles = useMemo(
    () =>
      isFinished
        ? []
        : listVisibleTiles(
            pageSize,
            getVisibleRegion(transform, size),
            transform.scale * PixelRatio.get(),
          ),
    [isFinished, pageSize, transform, size],
  );

  useEffect(() => {
    if (isFinished) {
      setImagesByKey(null);
    }
    // A tile that fails leaves the overview showing, and the PDF replaces both.
    Promise.allSettled(
      (isAwaitingPdf ? tiles : []).map(async tile => {
        const image = await dispatch(fetchTile(documentId, tile));
        setImagesByKey(images => ({...images, [getTileKey(tile)]: image}));
      }),
    );
  }, [dispatch, documentId, isAwaitingPdf, isFinished, tiles]);

  if (isFinished) {
    return pageImages;
  }
  const tileImages = tiles
    .map(tile => imagesByKey?.[getTileKey(tile)])
    .filter(Boolean);
  return {
    ...pageImages,
    images: [...pageImages.images, ...tileImages],
    isPageLoaded: pageImages.isPageLoaded || tileImages.length > 0,
    handleImageLoad: image =>
      !image.isTile && pageImages.handleImageLoad(image),
    handleImageError: image =>
      !image.isTile && pageImages.handleImageError(image),
  };
}
