import { useNavigate, useParams } from 'react-router';
import { send } from '../../api.js';
import Action from '../../components/forms/Action.js';
import Choice from '../../components/forms/Choice.js';
import Download from '../../components/forms/Download.js';
import Loaded from '../../components/Loaded.js';
import Section from '../../components/Section.js';
import Time from '../../components/Time.js';
import { useQuery } from '../../queries.js';
import { placeOptions } from '../../words.js';
import FileResult from './FileResult.js';

const siteOptions = locations => [
  ['', 'Choose…'],
  ...placeOptions(locations, 'gln'),
];

export default function DeliveryFile() {
  const path = `/delivery-files/${useParams().id}`;
  const query = useQuery(path);
  const navigate = useNavigate();
  const file = query.data;

  async function discard() {
    await send('DELETE', path);
    navigate('/deliveries', { replace: true });
  }

  const actions = file && (
    <>
      <Download
        path={`${path}/content`}
        filename={`epcis-${file.id}.${file.format}`}
      />
      {file.state === 'waiting' && (
        <>
          <Action
            label="Discard"
            look=""
            title="Discard file"
            onSubmit={discard}
          >
            <p>The file is deleted. It has announced nothing.</p>
          </Action>
          <Action
            label="Choose site"
            look="primary"
            submitLabel="Import"
            onSubmit={values => send('POST', `${path}/import`, values)}
          >
            <Choice
              label="Receiving site"
              name="destGln"
              path="/locations"
              optionsOf={siteOptions}
            />
          </Action>
        </>
      )}
    </>
  );

  return (
    <Section
      main
      title="Supplier's file"
      about={file && <Time value={file.createdAt} />}
      actions={actions}
    >
      <Loaded query={query}>{data => <FileResult file={data} />}</Loaded>
    </Section>
  );
}
