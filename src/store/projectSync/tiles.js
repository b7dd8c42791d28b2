import {createMediaUrl} from 'shared/mediaProtocol';
import {
  getLevelScale,
  getTileMediaId,
  listTiles,
  TILE_LEVEL_COUNT,
} from 'shared/tileGrid';
import {callServer} from 'store/cloud/callServer';
import {getPdfGrant, selectRemote} from './remote';

// Unlike doBoundsIntersect, this excludes a tile that only touches the region.
const doRegionsOverlap = (a, b) =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

/** Lists the overview tile, then the tiles that show `region` (display space) at `scale` pixels per point. */
export function listVisibleTiles(pageSize, region, scale) {
  const idealLevel = Math.round(Math.log2(scale / getLevelScale(pageSize, 0)));
  const level = Math.min(idealLevel, TILE_LEVEL_COUNT - 1);
  const details =
    level > 0
      ? listTiles(pageSize, level).filter(tile =>
          doRegionsOverlap(tile.region, region),
        )
      : [];
  return [...listTiles(pageSize, 0), ...details];
}

/** Resolves the tile as an image for the Viewer. */
export const fetchTile =
  (documentId, tile) =>
  async (dispatch, getState, {fileSystem}) => {
    const remote = selectRemote(getState(), documentId);
    const mediaId = getTileMediaId(remote.tileMediaId, tile);
    const targetPath = `cache/tiles/${mediaId}.png`;
    if (!(await fileSystem.exists(targetPath))) {
      await dispatch(
        callServer(({mediaStore}) =>
          mediaStore.get(createMediaUrl(mediaId), {
            targetPath,
            grant: getPdfGrant(remote),
          }),
        ),
      );
    }
    return {
      ...tile,
      mediaId,
      uri: fileSystem.getFileUri(targetPath),
      isTile: true,
    };
  };
