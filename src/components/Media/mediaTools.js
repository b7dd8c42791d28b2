import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import {mediaText} from 'localization/media';
import {railText} from 'localization/viewer';
import {BUILT_IN_TOOLS} from 'markup/tools';
import {createId} from 'services/createId';
import {sourceRequested} from 'store/media/slice';
import {chooseTool} from 'store/tools/thunks';
import {SOURCE_ICONS} from './sourceIcons';

const SOURCES_BY_TOOL_ID = {
  media: 'photo',
  mediaVideo: 'video',
  mediaLibrary: 'library',
};

const describeSource = source => ({
  label: mediaText.sources[source],
  icon: SOURCE_ICONS[source],
});

export const IMAGE_RAIL_ENTRY = {
  label: railText.image,
  icon: ImageIcon,
  asksForVariant: true,
  variants: ['photo', 'library', 'files', 'documents'].map(source => ({
    ...describeSource(source),
    id: `image/${source}`,
    choose: () => dispatch => {
      dispatch(chooseTool(null));
      dispatch(sourceRequested({source}));
    },
  })),
};

export const MEDIA_RAIL_ENTRY = {
  label: railText.media,
  icon: Camera,
  variants: Object.entries(SOURCES_BY_TOOL_ID).map(([id, source]) => ({
    ...describeSource(source),
    id,
    choose: () => chooseTool({...BUILT_IN_TOOLS.media, id}),
  })),
};

/** The marker is written together with its first attachment, so neither a cancel nor a crash leaves it empty. */
export const MEDIA_TOOL_BEHAVIOR = {
  complete: ({documentId, tool, fields}) =>
    sourceRequested({
      source: SOURCES_BY_TOOL_ID[tool.id] ?? 'photo',
      target: {documentId, markupId: createId(), markupFields: fields},
    }),
};
