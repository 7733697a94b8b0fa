import { useAction, useDtoForm, useEndpoint, useFormat, useText, words } from '@fleet/client';
import { linesApi, RouteStopsDto, type LineDetail } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { Loaded, Page, PageForm } from '../../kit';
import { drawMessages } from './draw-messages';
import { messages } from './messages';
import { StopsEditor } from './StopsEditor';

function EditStops({ line }: { line: LineDetail }): ReactNode {
  const t = useText(messages);
  const draw = useText(drawMessages);
  const word = useText(words);
  const format = useFormat();
  const navigate = useNavigate();
  const setStops = useAction(linesApi.setStops);
  const stops = line.ways.toSite.stops.map(({ id, lat, lng, name }) => ({
    id,
    lat,
    lng,
    label: format.name(name),
  }));
  const form = useDtoForm<RouteStopsDto>(RouteStopsDto, { defaultValues: { stops } });
  const back = `/lines/${line.id}`;
  const save = (body: RouteStopsDto): Promise<void> =>
    setStops.mutateAsync({ params: { id: line.id }, body }).then(() => navigate(back));
  return (
    <Page title={t('editStops')} subtitle={draw('editHint')} back={{ to: back, label: line.name }}>
      <PageForm form={form} onSave={save} saveLabel={word('save')}>
        <StopsEditor city={line.city} />
      </PageForm>
    </Page>
  );
}

export function EditStopsPage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useEndpoint(linesApi.get, { params: { id } })}>
      {(line) => <EditStops line={line} />}
    </Loaded>
  );
}
