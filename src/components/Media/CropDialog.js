import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Dialog from 'common/Dialog';
import {showErrorToast} from 'common/Toast';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {useMedia} from 'hooks/useMedia';
import {commonText} from 'localization/common';
import {mediaText} from 'localization/media';
import {FULL_CROP, cropImage} from 'markup/types/imageType';
import {updateMarkups} from 'store/records/thunks';
import {colors, radii} from 'theme';
import CropArea, {CROP_MARGIN} from './CropArea';
import {fitSize} from './fitSize';

export default function CropDialog({documentId, markup, onClose}) {
  const dispatch = useDispatch();
  const {uri} = useMedia(markup.properties.mediaId);
  const [stageSize, measureStage] = useMeasuredSize();
  const [crop, setCrop] = useState(markup.properties.crop ?? FULL_CROP);
  const imageSize =
    stageSize &&
    fitSize(
      {width: markup.properties.aspectRatio, height: 1},
      {
        width: stageSize.width - 2 * CROP_MARGIN,
        height: stageSize.height - 2 * CROP_MARGIN,
      },
    );

  function applyCrop() {
    const {id, geometry, style, properties} = cropImage(markup, crop);
    dispatch(
      updateMarkups(documentId, [{id, geometry, style, properties}]),
    ).then(onClose, showErrorToast);
  }

  return (
    <Dialog
      title={mediaText.cropTitle}
      width={720}
      height={620}
      isScrollable={false}
      hasUnsavedInput
      onClose={onClose}
      actions={[
        {
          label: mediaText.cropReset,
          variant: 'secondary',
          isDisabled: crop.width === 1 && crop.height === 1,
          onPress: () => setCrop(FULL_CROP),
        },
        {label: commonText.done, onPress: applyCrop},
      ]}>
      <View onLayout={measureStage} style={styles.stage}>
        {imageSize && (
          <CropArea imageSize={imageSize} crop={crop} onChange={setCrop}>
            <Image source={{uri}} fadeDuration={0} style={imageSize} />
          </CropArea>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 20,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
