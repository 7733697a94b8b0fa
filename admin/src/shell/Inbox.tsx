import {
  useAction,
  useClient,
  useEndpoint,
  useFormat,
  useMe,
  useServerEvent,
  useText,
} from '@fleet/client';
import { describeNotice, inboxApi, linesApi, noticeEvent, type NoticeView } from '@fleet/contracts';
import {
  ActionIcon,
  Button,
  Drawer,
  Indicator,
  NavLink,
  Pagination,
  Stack,
  Text,
} from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { IconBell } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { generatePath, useLocation, useNavigate } from 'react-router';
import { useShowError } from '../kit/feedback';
import { StatusPill } from '../kit/labels';
import { EmptyState, Loaded } from '../kit/states';
import { messages } from './messages';
import { listRoutesFor } from './routes';

const PAGE_SIZE = 20;

export function Inbox(): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const navigate = useNavigate();
  const routes = listRoutesFor(useMe());
  const [opened, drawer] = useDisclosure();
  const [page, setPage] = useState(1);
  const inbox = useEndpoint(inboxApi.list, {
    query: { offset: (page - 1) * PAGE_SIZE, limit: PAGE_SIZE },
  });
  const markRead = useAction(inboxApi.markRead, {
    refreshes: [inboxApi.list.path],
    onError: useShowError(),
  });
  const client = useClient();
  // An offer, an answer or a new member also changes what the Lines pages show.
  useServerEvent(noticeEvent, () => client.refetch([linesApi.list.path]));
  useDidUpdate(drawer.close, [useLocation()]);
  const unread = inbox.data?.unread ?? 0;

  function open({ id, kind, subject }: NoticeView): void {
    markRead.mutate({ body: { ids: [id] } });
    const route = routes.find(({ opens }) =>
      opens?.some((key) => key === `kind:${kind}` || key === subject?.type),
    );
    if (!route) return;
    void navigate(generatePath(route.path, { id: subject?.id }));
  }

  return (
    <>
      <Indicator label={unread} maxValue={99} disabled={!unread} size={16} offset={7} color="red">
        <ActionIcon
          variant="subtle"
          color="gray"
          size="lg"
          aria-label={t('inbox')}
          onClick={drawer.open}
        >
          <IconBell size={20} />
        </ActionIcon>
      </Indicator>
      <Drawer opened={opened} onClose={drawer.close} title={t('inbox')}>
        <Loaded query={inbox}>
          {({ items, total }) => (
            <Stack gap={4}>
              {total === 0 && <EmptyState title={t('inboxEmpty')} hint={t('inboxEmptyHint')} />}
              {unread > 0 && (
                <Button
                  variant="default"
                  size="xs"
                  mb="xs"
                  onClick={() => markRead.mutate({ body: {} })}
                >
                  {t('markRead')}
                </Button>
              )}
              {items.map((notice) => {
                const { title, body } = describeNotice(notice, format.language);
                return (
                  <NavLink
                    key={notice.id}
                    component="button"
                    bdrs="md"
                    ta="start"
                    onClick={() => open(notice)}
                    label={
                      <>
                        <Text size="sm" fw={700}>
                          {title}
                        </Text>
                        <Text size="sm">{body}</Text>
                      </>
                    }
                    description={format.dateTime(notice.createdAt)}
                    rightSection={
                      !notice.read && <StatusPill tone="info">{t('unread')}</StatusPill>
                    }
                  />
                );
              })}
              <Pagination
                hideWithOnePage
                withControls={false}
                size="sm"
                total={Math.ceil(total / PAGE_SIZE)}
                value={page}
                onChange={setPage}
              />
            </Stack>
          )}
        </Loaded>
      </Drawer>
    </>
  );
}
