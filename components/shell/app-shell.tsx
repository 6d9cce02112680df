import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { problemText } from '@/hooks/problems';
import { AutoLogContext, useAutoLog } from '@/hooks/use-auto-log';
import { NoteDraftsContext, useNoteSaver } from '@/hooks/use-notes';
import { SchemeContext, usePalette } from '@/hooks/use-palette';
import { PreferencesContext, usePreferencesFrom, useStoredSettings } from '@/hooks/use-preferences';
import { createQueryClient, RepositoryContext, useOpenedRepository } from '@/hooks/use-repository';
import { TodayContext } from '@/hooks/use-today';
import { PromptHost } from '../feedback/ask';
import { Toasts } from '../feedback/toasts';
import { EmptyState } from '../ui/empty-state';
import { layout } from '../ui/layout';
import { Waiting } from '../ui/loaded';

type Props = { children: ReactNode };

function Starting({ error, refetch }: { error: unknown; refetch: () => unknown }): ReactNode {
  if (!error) return <Waiting />;
  return (
    <View style={[layout.fill, layout.column]}>
      <EmptyState
        icon="alert-circle"
        heading="Your records did not open"
        hint={problemText(error, 'read')}
        action={{ title: 'Try again', onPress: () => void refetch() }}
      />
    </View>
  );
}

function WithRepository({ children }: Props): ReactNode {
  const { data, error, refetch } = useOpenedRepository();
  return data ? (
    <RepositoryContext value={data}>{children}</RepositoryContext>
  ) : (
    <Starting {...{ error, refetch }} />
  );
}

function WithPreferences({ children }: Props): ReactNode {
  const { data, error, refetch } = useStoredSettings();
  const preferences = usePreferencesFrom(data ?? null);
  if (data === undefined) return <Starting {...{ error, refetch }} />;
  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

/** No screen is drawn before the first catch-up, so none shows an amount that is about to change. */
function WithAutoLog({ children }: Props): ReactNode {
  const autoLog = useAutoLog();
  if (!autoLog?.opened) return <Starting error={autoLog?.error} refetch={() => autoLog?.retry()} />;
  return (
    <AutoLogContext value={autoLog}>
      <TodayContext value={autoLog.today}>{children}</TodayContext>
    </AutoLogContext>
  );
}

function WithNoteDrafts({ children }: Props): ReactNode {
  return <NoteDraftsContext value={useNoteSaver()}>{children}</NoteDraftsContext>;
}

function Ground({ children }: Props): ReactNode {
  const [client] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: usePalette().page }]}>
      <QueryClientProvider client={client}>
        <WithRepository>
          <WithPreferences>
            <WithAutoLog>
              <WithNoteDrafts>{children}</WithNoteDrafts>
            </WithAutoLog>
          </WithPreferences>
        </WithRepository>
      </QueryClientProvider>
      <PromptHost />
      <Toasts />
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

/** Opens the records, catches up, and then shows the screens. */
export function AppShell({ children }: Props): ReactNode {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Ground>{children}</Ground>
    </SchemeContext>
  );
}
