import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ToastHost } from '../Components';
import { useSignInWhenNeeded } from '../Hooks/entry/useSignInWhenNeeded';
import { useStage } from '../Hooks/entry/useStage';
import { LookProvider } from '../Theme';
import PrivacyCover from './PrivacyCover/PrivacyCover';
import RootStack from './RootStack';

export default function Shell() {
  const { stage, lodge } = useStage();
  useSignInWhenNeeded({ stage, lodge });

  useEffect(() => {
    hideSplash();
  }, []);

  return (
    <LookProvider primaryColor={lodge?.primaryColor} accentColor={lodge?.accentColor}>
      <RootStack stage={stage} lodgeId={lodge?.lodgeId} />
      <ToastHost />
      <PrivacyCover />
    </LookProvider>
  );
}
