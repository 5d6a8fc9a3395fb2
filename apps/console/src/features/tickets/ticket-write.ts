import { getAgentTicket, type AgentTicket } from '@tcscan/contracts/console';
import type { Endpoint } from '@tcscan/contracts/endpoint';
import { keyOf } from '@tcscan/contracts/queries';
import { queryClient, useWrite } from '../../lib/api';

/** A write that replies with the changed ticket, which is shown at once. */
export function useTicketWrite<E extends Endpoint & Pick<typeof getAgentTicket, 'reply'>>(
  endpoint: E,
  { onSuccess, quiet }: Parameters<typeof useWrite<E>>[1] = {},
): ReturnType<typeof useWrite<E>> {
  return useWrite(endpoint, {
    quiet,
    onSuccess(reply, request) {
      const ticket = reply as AgentTicket;
      queryClient.setQueryData(keyOf(getAgentTicket, { params: { id: ticket.id } }), ticket);
      onSuccess?.(reply, request);
    },
  });
}
