import { useRouteError } from 'react-router';
import Button from '../components/Button.js';
import Failure from '../components/Failure.js';
import Section from '../components/Section.js';

/** Takes the place of a page that threw while it was drawn. */
export default function PageFailed() {
  return (
    <Section
      main
      title="This page could not be shown"
      about="Reload it, or choose another page. Nothing that was saved is lost."
    >
      <Failure error={useRouteError()}>
        <Button onClick={() => window.location.reload()}>Reload</Button>
      </Failure>
    </Section>
  );
}
