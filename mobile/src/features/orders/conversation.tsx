import type { HandOff } from '@campus-market/core/hand-offs';
import { isNear } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import type { StudentDisputeReason } from '@campus-market/core/orders-table';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { OrderChat } from '@/features/chat/order-chat';
import { CancelSheet } from '@/features/hand-off/cancel-sheet';
import { DropoffSheet } from '@/features/hand-off/dropoff-sheet';
import { PickupSheet } from '@/features/hand-off/pickup-sheet';
import { ReturnSheet } from '@/features/hand-off/return-sheet';
import { ScanSheet } from '@/features/hand-off/scan-sheet';
import type { ItemsSheetProps } from '@/features/hand-off/ticked-items';
import { MeetupSheet } from '@/features/meetups/meetup-sheet';
import { SlotsCard } from '@/features/meetups/slots-card';
import { StudentRow } from '@/features/students/student-row';
import { reportOrder } from '@/parts/report-order';
import { useNow } from '@/platform/use-now';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { DetailsSheet, ItemChoice } from './details-sheet';
import { handOffTitle } from './leading-order';
import { momentsOf } from './moments';
import { type Act, ACTS, mainAct } from './order-acts';
import { OrderBar } from './order-bar';
import { OrderHeader } from './order-header';

const QUICK_REPLIES = ['On my way', 'I’m here', 'Running late'];

type SheetProps = ItemsSheetProps & { handOff: HandOff };

function ReportSheet({ items, onClose }: SheetProps): ReactElement {
  function handleChoose(id: string): void {
    onClose();
    reportOrder(id);
  }
  return (
    <Sheet visible title="Report which item?" onClose={onClose}>
      <ItemChoice items={items} onChoose={handleChoose} />
    </Sheet>
  );
}

const SHEETS = {
  suggest: MeetupSheet,
  pickup: (props) => <PickupSheet {...props} by="button" />,
  code: (props) => <PickupSheet {...props} by="code" />,
  dropoff: DropoffSheet,
  scan: ScanSheet,
  return: ReturnSheet,
  cancel: CancelSheet,
  details: DetailsSheet,
  report: ReportSheet,
} satisfies Record<string, (props: SheetProps) => ReactElement>;

interface ConversationProps {
  handOff: HandOff;
  /** The one whose stage stands for the hand-off. */
  order: Order;
  updatedAt: number;
}

export function Conversation({ handOff, order, updatedAt }: ConversationProps): ReactElement {
  const now = useNow();
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  const { orders } = handOff;
  const { meetup } = order;

  const items = sheet && sheet !== 'report' ? orders.filter(ACTS[sheet].isFor) : orders;
  const subject = items.includes(order) ? order : items[0];
  // The other side may move first, and leave a sheet nothing to do.
  if (sheet && !subject) setSheet(null);
  const OpenSheet = sheet && SHEETS[sheet];

  function report(candidates: Order[], reason?: StudentDisputeReason): void {
    if (candidates.length === 1 && candidates[0]) reportOrder(candidates[0].id, reason);
    else setSheet('report');
  }

  function handleAct(act: Act): void {
    if (act === 'paypal') router.push('/paypal');
    else if (act === 'not_received' || act === 'buyer_wont_confirm' || act === 'not_returned')
      report(orders.filter(ACTS[act].isFor), act);
    else setSheet(act);
  }

  const title = handOffTitle(orders, order);
  const isMeeting = meetup && meetup.state !== 'proposed' && isNear(new Date(meetup.startsAt), now);
  return (
    <Screen
      title={title}
      back
      scroll={false}
      updatedAt={updatedAt}
      header={
        <OrderHeader
          title={title}
          order={order}
          onOpen={() => setSheet('details')}
          onReport={() => report(orders)}
        />
      }
    >
      <OrderBar handOff={handOff} order={order} onAct={handleAct} />
      <OrderChat
        chatId={order.chatId}
        purpose={orders.some(({ returnChatFrom }) => returnChatFrom) ? 'return' : 'handoff'}
        moments={momentsOf(handOff, order, now, () => setSheet('suggest'))}
        start={<StudentRow username={order.otherUsername} />}
        end={mainAct(order) === 'suggest' && <SlotsCard handOff={handOff} order={order} />}
        quickReplies={isMeeting ? QUICK_REPLIES : undefined}
        covered={sheet !== null}
      />
      {OpenSheet && subject && (
        <OpenSheet handOff={handOff} order={subject} items={items} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
