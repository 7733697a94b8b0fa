import { useMe, useText } from '@fleet/client';
import { Box, Button, Group, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { IconCheck, IconCircleCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { EmptyState, LoadingState, Page, Section } from '../../kit';
import { colors } from '../../theme';
import { messages } from './messages';
import { useFirstSteps, type FirstStep, type StepName } from './useFirstSteps';

type Label = Parameters<typeof messages.en>[0];

const ways: Record<StepName, [label: Label, to: string][]> = {
  addCompany: [['addCompany', '/companies?add=1']],
  addPartner: [['addPartner', '/partners?add=1']],
  addSite: [['addSite', '/sites?add=1']],
  makeLine: [
    ['importStaff', '/roster'],
    ['drawLine', '/lines/new'],
  ],
  offerLine: [['openLines', '/lines']],
  awaitPartner: [['openLines', '/lines']],
  addVehicle: [['addVehicle', '/vehicles?add=1']],
  addDriver: [['addDriver', '/drivers?add=1']],
  runLine: [
    ['openOffers', '/lines'],
    ['drawLine', '/lines/new'],
  ],
};

function Step({
  step: { name, isDone },
  number,
  isNext,
}: {
  step: FirstStep;
  number: number;
  isNext: boolean;
}): ReactNode {
  const t = useText(messages);
  return (
    <Group component="li" aria-current={isNext && 'step'} wrap="nowrap" align="flex-start">
      <ThemeIcon
        size={32}
        radius="xl"
        fw={700}
        color={isDone ? 'green' : isNext ? 'blue' : colors.border}
      >
        {isDone ? <IconCheck size={18} role="img" aria-label={t('done')} /> : number}
      </ThemeIcon>
      <Box pt={2}>
        <Title order={2} c={isDone ? 'dimmed' : undefined}>
          {t(name)}
        </Title>
        {!isDone && (
          <Text size="sm" c="dimmed">
            {t(`${name}Hint`)}
          </Text>
        )}
        {isNext && (
          <Group gap="xs" mt="sm">
            {ways[name].map(([label, to], index) => (
              <Button key={to} component={Link} to={to} variant={index ? 'default' : 'filled'}>
                {t(label)}
              </Button>
            ))}
          </Group>
        )}
      </Box>
    </Group>
  );
}

export function StartPage(): ReactNode {
  const t = useText(messages);
  const isOperator = useMe().roles.includes('operator');
  const steps = useFirstSteps();
  const next = steps?.find(({ isDone }) => !isDone);
  return (
    <Page title={t('start')} subtitle={t('startHint')}>
      <Box maw={760}>
        <Section>
          {!steps && <LoadingState />}
          {steps && next && (
            <Stack component="ol" gap="lg" m={0} p={0}>
              {steps.map((step, index) => (
                <Step key={step.name} step={step} number={index + 1} isNext={step === next} />
              ))}
            </Stack>
          )}
          {steps && !next && (
            <EmptyState
              icon={IconCircleCheck}
              title={t('ready')}
              hint={t(isOperator ? 'operatorReady' : 'lineReady')}
              action={
                <Button component={Link} to="/lines">
                  {t('openLines')}
                </Button>
              }
            />
          )}
        </Section>
      </Box>
    </Page>
  );
}
