import { useClient, useFormat, useMe, useText, words } from '@fleet/client';
import { cityLabels } from '@fleet/contracts';
import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Backdrop,
  Column,
  CountBubble,
  Directed,
  Divider,
  IconButton,
  type IconName,
  LanguageButton,
  ListRow,
  Row,
  Text,
  ask,
} from '../components';
import { useCity } from '../hooks/useCity';
import { messages } from './messages';
import { useAppNavigation } from './types';
import { useOutboxEntries } from '../outbox/app-outbox';
import { type ColorName, colors, sizes, space } from '../theme';

const width = 304;

const links = [
  { route: 'Inbox', text: 'inbox', icon: 'notifications' },
  { route: 'MyTrips', text: 'myTrips', icon: 'calendar' },
  { route: 'JoinLine', text: 'joinLine', icon: 'keypad' },
  { route: 'MyBookings', text: 'myBookings', icon: 'ticket' },
  { route: 'MyRequests', text: 'myRequests', icon: 'car', accent: 'requests' },
  { route: 'AddChild', text: 'addChild', icon: 'school', accent: 'school' },
  { route: 'Profile', text: 'profile', icon: 'person', accent: 'secondary' },
] as const satisfies { route: string; text: string; icon: IconName; accent?: ColorName }[];

export function MenuDrawer({
  unread,
  onClose,
}: {
  unread: number;
  onClose: () => void;
}): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const client = useClient();
  const me = useMe();
  const city = useCity();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [slide] = useState(() => new Animated.Value(format.isRtl ? width : -width));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(slide, { toValue: 0, duration: 180, useNativeDriver }).start();
  }, [slide]);

  // Asked while the drawer is closed, since iOS shows one modal at a time.
  async function signOut(): Promise<void> {
    onClose();
    const unsent = useOutboxEntries.getState().entries.some((entry) => !entry.failure);
    const question = { title: t('signOutTitle'), body: t('unsent'), confirmLabel: t('signOut') };
    if (!unsent || (await ask({ ...question, danger: true }))) await client.session.signOut();
  }

  return (
    <Modal transparent statusBarTranslucent aria-label={t('menu')} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Directed style={styles.page}>
          <Animated.View style={[styles.drawer, { transform: [{ translateX: slide }] }]}>
            <ScrollView
              contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
            >
              <Column style={styles.content}>
                <Row spread>
                  <IconButton icon="close" label={word('close')} onPress={onClose} />
                  <LanguageButton />
                </Row>
                <Column gap={0}>
                  <Text variant="headline">{me.name}</Text>
                  <Text variant="detail">
                    {format.name(cityLabels[city])} · {format.contact(me.phone ?? me.email ?? '')}
                  </Text>
                </Column>
                <Divider />
                {links.map((link) => (
                  <ListRow
                    key={link.route}
                    bare
                    icon={link.icon}
                    accent={'accent' in link ? link.accent : undefined}
                    title={t(link.text)}
                    end={link.route === 'Inbox' && <CountBubble count={unread} />}
                    onPress={() => {
                      onClose();
                      navigation.navigate(link.route);
                    }}
                  />
                ))}
                <Divider />
                <ListRow
                  bare
                  icon="log-out"
                  accent="dangerText"
                  title={t('signOut')}
                  onPress={signOut}
                />
              </Column>
            </ScrollView>
          </Animated.View>
          <Backdrop onPress={onClose} />
        </Directed>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  page: { flex: 1, width: '100%', maxWidth: sizes.page, flexDirection: 'row', overflow: 'hidden' },
  drawer: {
    zIndex: 1,
    width,
    backgroundColor: colors.screen,
    borderEndWidth: 1,
    borderColor: colors.border,
  },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
});
