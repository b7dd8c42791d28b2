import {useSelector} from 'react-redux';
import Banner from 'common/Banner';
import {connectionsText} from 'localization/connections';
import {selectProviderLackingDirectory} from 'store/storageSync/status';

/** Shows only in a directory that the user has made inside a synced one. */
export default function UnsyncedDirectoryBanner({directoryId}) {
  const provider = useSelector(state =>
    selectProviderLackingDirectory(state, directoryId),
  );
  return (
    provider && (
      <Banner
        tone="warning"
        text={connectionsText.unsyncedDirectory(provider)}
      />
    )
  );
}
