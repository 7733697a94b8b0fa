import { useAction, useDtoForm, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  ApprovePlanDto,
  addServiceDays,
  cairoDate,
  partnersApi,
  planExportFormats,
  plansApi,
  rideRange,
  walkRange,
  type CreatePlanDto,
  type PlanDetail,
} from '@fleet/contracts';
import { Button, Menu } from '@mantine/core';
import { IconArrowBackUp, IconCheck, IconChevronDown, IconPrinter } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { DateField, FormDialog, SelectField, showDone, useDownload } from '../../../kit';
import { planMessages } from './messages';
import { useStartPlan } from './parts';
import type { PlanEdits } from './usePlanEdits';

export function PlanActions({
  plan,
  edits,
  ticked,
}: {
  plan: PlanDetail;
  edits: PlanEdits;
  ticked: number[];
}): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const { download } = useDownload();
  const { start } = useStartPlan(plan.siteId);
  const [isApproving, setApproving] = useState(false);
  const { id } = plan;
  const proposed = plan.lines.filter(({ approved }) => !approved).map(({ number }) => number);
  const chosen = ticked.filter((number) => proposed.includes(number));
  const approveLabel =
    chosen.length > 0 ? t('approveSome', { count: chosen.length }) : t('approveAll');
  const whatIf = (limit: CreatePlanDto): void =>
    start({ ...limit, fromPlanId: id }, (other) => `/plans/${id}/compare?with=${other}`);
  const maxRideMin = Math.min(rideRange.max, plan.maxRideMin + 15);
  const maxWalkM = Math.max(walkRange.min, plan.maxWalkM - 300);
  return (
    <>
      {plan.undoCount > 0 && (
        <Button
          variant="default"
          disabled={edits.isPending}
          leftSection={<IconArrowBackUp size={16} />}
          onClick={edits.undo}
        >
          {t('undo')}
        </Button>
      )}
      {proposed.length > 0 && (
        <Button variant="default" disabled={edits.isPending} onClick={edits.replan}>
          {t('replan')}
        </Button>
      )}
      <Menu>
        <Menu.Target>
          <Button variant="default" rightSection={<IconChevronDown size={16} />}>
            {t('more')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            disabled={maxRideMin === plan.maxRideMin}
            onClick={() => whatIf({ maxRideMin })}
          >
            {t('longerRide', { ride: format.duration(maxRideMin * 60) })}
          </Menu.Item>
          <Menu.Item disabled={maxWalkM === plan.maxWalkM} onClick={() => whatIf({ maxWalkM })}>
            {t('shorterWalk', { walk: format.distance(maxWalkM) })}
          </Menu.Item>
          <Menu.Item component={Link} to={`/plans/${id}/compare`}>
            {t('compareWith')}
          </Menu.Item>
          <Menu.Divider />
          {planExportFormats.map((as) => (
            <Menu.Item
              key={as}
              onClick={() =>
                download(plansApi.export, {
                  params: { id },
                  query: { format: as, language: format.language },
                })
              }
            >
              {t(as)}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item component={Link} to={`/plans/${id}/print`}>
            {t('sheets')}
          </Menu.Item>
          <Menu.Item component={Link} to={`/plans/${id}/print?kind=slips`}>
            {t('slips')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {proposed.length > 0 && (
        <Button
          disabled={edits.isPending}
          leftSection={<IconCheck size={16} />}
          onClick={() => setApproving(true)}
        >
          {approveLabel}
        </Button>
      )}
      {proposed.length === 0 && plan.lines.length > 0 && (
        <Button
          component={Link}
          to={`/plans/${id}/print?kind=slips`}
          leftSection={<IconPrinter size={16} />}
        >
          {t('printSlips')}
        </Button>
      )}
      {isApproving && (
        <ApproveDialog
          plan={plan}
          title={approveLabel}
          lines={chosen.length > 0 ? chosen : proposed}
          onClose={() => setApproving(false)}
        />
      )}
    </>
  );
}

function ApproveDialog({
  plan: { id, revision, forDate, before },
  title,
  lines,
  onClose,
}: {
  plan: PlanDetail;
  title: string;
  lines: number[];
  onClose: () => void;
}): ReactNode {
  const t = useText(planMessages);
  const partners = useEndpoint(partnersApi.choices).data ?? [];
  const approve = useAction(plansApi.approve, { onSuccess: () => showDone(t('approvedDone')) });
  const today = cairoDate(new Date());
  const form = useDtoForm(ApprovePlanDto, {
    defaultValues: {
      revision,
      lines,
      startsOn: forDate && forDate > today ? forDate : addServiceDays(today, 1),
    },
  });
  return (
    <FormDialog
      title={title}
      hint={t(before.length > 0 ? 'approveAgainHint' : 'approveHint')}
      saveLabel={t('approve')}
      form={form}
      onSave={(body) => approve.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <DateField name="startsOn" label={t('startsOn')} min={forDate ?? today} />
      <SelectField
        name="partnerId"
        label={t('partner')}
        placeholder={t('partnerLater')}
        clearable
        data={partners.map(({ id: value, name }) => ({ value, label: name }))}
      />
    </FormDialog>
  );
}
