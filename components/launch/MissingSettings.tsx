import Breakdown from './Breakdown';
import '../../global.css';

/** Stands in for the whole app in a build that was made without its settings. */
export default function MissingSettings({names}: {names: string[]}) {
  return (
    <Breakdown
      icon="cog-off-outline"
      title="This build of Inkmile lacks settings"
      hint={['Set these in .env, then build again:', ...names].join('\n')}
    />
  );
}
