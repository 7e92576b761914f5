import { preventAutoHideAsync } from 'expo-splash-screen';
import { KitRoot } from './Src/Components';
import { AppServices } from './Src/Hooks/AppServices';
import FaultBoundary from './Src/Navigation/FaultBoundary';
import Shell from './Src/Navigation/Shell';
import { LookProvider, useTypefaces } from './Src/Theme';

preventAutoHideAsync();

export default function App() {
  const typefacesLoaded = useTypefaces();

  return (
    <KitRoot>
      <LookProvider>
        <FaultBoundary>
          <AppServices>{typefacesLoaded && <Shell />}</AppServices>
        </FaultBoundary>
      </LookProvider>
    </KitRoot>
  );
}
