/** Saves the open screens as they change, and gives the navigator those of the last launch. */
import type { InitialState, NavigationState } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { isStarted } from '../create/draft';
import { useDraft } from '../create/draftStore';
import { useServices } from '../navigation/servicesContext';
import { useFlags } from './flags';
import { screensToReopen } from './lastScreen';

type NavigatorProps = {
  initialState: InitialState;
  onStateChange(state: NavigationState | undefined): void;
};

function remember(state: InitialState | undefined): void {
  const overHome = state?.routes.slice(1) ?? [];
  useFlags.setState({
    openScreens: overHome.map(({ name, params }) => ({ name, params })),
  });
}

/** Undefined until the flags have been read. */
export function useLastScreen(): NavigatorProps | undefined {
  const { library } = useServices();
  const { data: initialState } = useQuery({
    queryKey: ['lastScreen'],
    queryFn: async () => {
      await useFlags.persist.rehydrate();
      const routes = await screensToReopen(
        useFlags.getState().openScreens,
        library,
        isStarted(useDraft.getState()),
      );
      remember({ routes });
      return { routes };
    },
    staleTime: 'static',
  });
  return initialState && { initialState, onStateChange: remember };
}
