import {useState} from 'react';
import {useSelector} from 'react-redux';
import Screen from 'common/Screen';
import LoadingRows from 'components/Projects/LoadingRows';
import OfflineState from 'components/Projects/OfflineState';
import {sessionsText} from 'localization/sessions';
import {selectIsConnected} from 'store/cloud/watchConnection';
import {selectProjects} from 'store/projects/selectors';
import SessionReady from './SessionReady';
import SetupForm from './SetupForm';

export default function SessionSetup({navigation}) {
  const isConnected = useSelector(selectIsConnected);
  const currentProjects = useSelector(selectProjects);
  const [session, setSession] = useState(null);
  // The form stays, with what was typed, when the connection drops.
  const [projects, setProjects] = useState(currentProjects);
  if (currentProjects && currentProjects !== projects) {
    setProjects(currentProjects);
  }

  function renderContent() {
    if (session) {
      return <SessionReady session={session} />;
    }
    if (projects) {
      return <SetupForm projects={projects} onStarted={setSession} />;
    }
    return isConnected ? <LoadingRows /> : <OfflineState />;
  }

  return (
    <Screen
      title={session?.name ?? sessionsText.setupTitle}
      onBack={navigation.goBack}>
      {renderContent()}
    </Screen>
  );
}
