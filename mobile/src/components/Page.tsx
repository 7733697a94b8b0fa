import { useText, words } from '@fleet/client';
import { NavigationContext } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, colors, space } from '../theme';
import { Badge } from './badges';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { type Fetched, Loaded, OfflineStrip } from './states';
import { Text } from './Text';

export interface PageProps {
  title: string;
  subtitle?: string;
  /** A picture above the title. */
  hero?: ReactNode;
  /** The service's name, in a pill of its accent. */
  badge?: string;
  accent?: ColorName;
  /** On a tab, in place of the back button. */
  menu?: ReactNode;
  /** Buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Stays above the keyboard and the home bar: the page's one main button. */
  footer?: ReactNode;
  /** In place of going back in the stack. */
  onBack?: () => void;
  children?: ReactNode;
}

/** Going back, on a screen that was pushed; nothing on a tab or outside the navigator. */
export function useGoBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const state = navigation?.getState();
  return state?.type === 'stack' && state.index > 0 ? () => navigation?.goBack() : undefined;
}

/** The top bar, footer and safe areas of a page, around content that scrolls by itself. */
export function PageFrame({
  lead,
  menu,
  actions,
  footer,
  onBack,
  children,
}: Pick<PageProps, 'menu' | 'actions' | 'footer' | 'onBack' | 'children'> & {
  lead?: ReactNode;
}): ReactElement {
  const word = useText(words);
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const back = onBack ?? goBack;
  // A tab has the tab bar between it and the home bar.
  const inTab = useContext(NavigationContext)?.getState().type === 'tab' && !onBack;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      <OfflineStrip />
      <Row style={styles.bar}>
        {menu ?? (back && <IconButton icon="arrow-back" label={word('back')} onPress={back} />)}
        <Row grow>{lead}</Row>
        {actions}
      </Row>
      <View style={styles.fill}>{children}</View>
      {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      <View style={{ height: inTab ? 0 : insets.bottom }} />
    </KeyboardAvoidingView>
  );
}

function Heading({ title, subtitle }: PageProps): ReactElement {
  return (
    <Column gap={2} style={styles.heading}>
      <Text
        role="heading"
        variant={title.length > 32 ? 'headline' : title.length > 20 ? 'heading' : 'title'}
      >
        {title}
      </Text>
      {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
    </Column>
  );
}

const badgeOf = ({ badge, accent }: PageProps): ReactNode =>
  badge ? <Badge label={badge} color={accent} /> : null;

/** A scrolling page with a big title. Its children are spaced for you. */
export function Page(props: PageProps): ReactElement {
  return (
    <PageFrame {...props} lead={badgeOf(props)}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column>
          {props.hero}
          <Heading {...props} />
          {props.children}
        </Column>
      </ScrollView>
    </PageFrame>
  );
}

interface ListPageProps<Item> extends PageProps {
  /** Gives the loading, error and offline states, and pull to refresh. */
  query: Fetched<unknown>;
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactNode;
  onEndReached?: () => void;
}

/** A page whose body is a long list. Its children stand above the list. */
export function ListPage<Item>(props: ListPageProps<Item>): ReactElement {
  const { query, renderItem } = props;
  return (
    <PageFrame {...props} lead={badgeOf(props)}>
      <FlashList
        data={props.items ?? []}
        keyExtractor={props.keyOf}
        renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          <Column style={styles.item}>
            <Heading {...props} />
            {props.children}
          </Column>
        }
        ListEmptyComponent={<Loaded query={query}>{() => props.empty}</Loaded>}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={false}
        onRefresh={() => query.refetch()}
        onEndReached={props.onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.screen },
  fill: { flex: 1 },
  bar: { minHeight: 68, paddingHorizontal: space.gutter, paddingTop: space.gap, paddingBottom: 8 },
  heading: { marginBottom: 4 },
  content: { paddingHorizontal: space.gutter, paddingBottom: 28 },
  item: { paddingBottom: space.gap },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
});
