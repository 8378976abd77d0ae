import { count } from '@haulyard/core/company/format';
import { stopCommandsIn } from '@haulyard/core/driver/overlay';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactNode, use } from 'react';
import { useRecord } from '../device/useRecord';
import { useCurrentPath } from '../navigation/go';
import { currentOwner, useCommands } from '../outbox';
import { createStore, useStore } from '../store';
import { Banner, Button } from '../ui';
import { FrameContext } from '../ui/frame';

const MAX_LINES = 3;

/** Dispatch's changes that the driver has yet to acknowledge. */
export const routeNews = createStore<string[]>([]);

/** Each stays until it is acknowledged, since a driver may not look at the phone for an hour. */
export function Notices(): ReactNode {
  const news = useStore(routeNews);
  const commands = useCommands() ?? [];
  const inOutbox = useCurrentPath() === '/outbox';
  const [told, setTold] = useRecord<string[]>(`told ${currentOwner()}`);
  if (!use(FrameContext).focused) return null;

  const refused = commands.filter(({ refusal }) => refusal).length;
  const overruled = stopCommandsIn(commands).filter(({ reply }) => reply?.message);
  // The last word on an order stands for those before it.
  const next = told === undefined ? undefined : overruled.findLast(({ id }) => !told?.includes(id));
  const acknowledge = (): void =>
    setTold(
      overruled.filter(({ id, lane }) => lane === next?.lane || told?.includes(id)).map(({ id }) => id),
    );
  const more = news.length > MAX_LINES ? [`And ${count(news.length - MAX_LINES, 'more change')}`] : [];
  return (
    <>
      {refused > 0 && !inOutbox && (
        <Banner flush tone="red" title="Needs attention" action={<Button title="Open outbox" to="/outbox" />}>
          {`${count(refused, 'item')} couldn't be sent.`}
        </Banner>
      )}
      {next && (
        <Banner flush tone="amber" action={<Button title="OK" onPress={acknowledge} />}>
          {next.reply?.message}
        </Banner>
      )}
      {news.length > 0 && !next && (
        <Banner
          flush
          tone="blue"
          icon={BellRing}
          title="Your route changed"
          action={<Button title="Got it" onPress={() => routeNews.set([])} />}
        >
          {[...news.slice(-MAX_LINES), ...more].join('\n')}
        </Banner>
      )}
    </>
  );
}
