import {withProperties} from 'markup/transform';
import {createId} from 'services/createId';
import {AppError} from 'services/errors';
import {pickTextFile} from 'services/pickTextFile';
import {fetchMedia} from 'store/media/fetchMedia';
import {addMediaFromFile} from 'store/media/thunks';
import {listMediaIds, parseToolSet, serializeToolSet} from './fileFormat';
import {MAX_TOOL_SET_FILE_BYTES} from './limits';
import {selectToolSet} from './selectors';
import {addToolSet} from './thunks';

const TRANSFER_DIRECTORY = 'cache/toolSets';

export const exportToolSet =
  setId =>
  async (dispatch, getState, {fileSystem, shareSheet}) => {
    const toolSet = selectToolSet(getState(), setId);
    const images = [];
    for (const id of listMediaIds(toolSet.tools)) {
      const media = await dispatch(fetchMedia(id));
      images.push({id, base64: await fileSystem.readBase64(media.path)});
    }

    const path = `${TRANSFER_DIRECTORY}/export.json`;
    await fileSystem.writeText(path, serializeToolSet(toolSet, images));
    const sizeBytes = await fileSystem.getSize(path);
    if (sizeBytes > MAX_TOOL_SET_FILE_BYTES) {
      throw new AppError(
        'toolSetTooLarge',
        `sizeBytes ${sizeBytes} could not be imported again`,
        {
          maxBytes: MAX_TOOL_SET_FILE_BYTES,
        },
      );
    }
    await shareSheet.shareFile({
      path,
      fileName: `${toolSet.name}.json`,
      mimeType: 'application/json',
    });
  };

const storeImage =
  ({base64}, name) =>
  async (dispatch, getState, {fileSystem}) => {
    const path = `${TRANSFER_DIRECTORY}/${createId()}`;
    await fileSystem.writeBase64(path, base64);
    try {
      return await dispatch(
        addMediaFromFile({name, mimeType: null, path}, {kinds: ['photo']}),
      );
    } catch (cause) {
      throw cause.code === 'storageFull'
        ? cause
        : new AppError(
            'invalidToolSet',
            'An entry of images is not a readable photo',
            {cause},
          );
    }
  };

/** Adds the set in `text` beside the existing ones, and resolves it. */
export const importToolSet = text => async dispatch => {
  const {name, tools, images} = parseToolSet(text);
  const mediaIdsByImageId = new Map();
  for (const id of listMediaIds(tools)) {
    const media = await dispatch(
      storeImage(
        images.find(image => image.id === id),
        name,
      ),
    );
    mediaIdsByImageId.set(id, media.id);
  }

  const localTools = tools.map(({label, template}) => {
    const mediaId = mediaIdsByImageId.get(template.properties.mediaId);
    return {
      label,
      template: mediaId ? withProperties(template, {mediaId}) : template,
    };
  });
  return dispatch(addToolSet({name, tools: localTools}));
};

export const pickAndImportToolSet =
  () => async (dispatch, getState, services) => {
    const {text} = await pickTextFile(services, {
      maxBytes: MAX_TOOL_SET_FILE_BYTES,
      tooLargeCode: 'toolSetTooLarge',
      invalidCode: 'invalidToolSet',
    });
    return dispatch(importToolSet(text));
  };
