import {
  CardsIcon,
  ChatTextIcon,
  ClockCounterClockwiseIcon,
  FlagIcon,
  GaugeIcon,
  HandPalmIcon,
  TrayIcon,
  type Icon,
} from '@phosphor-icons/react';
import type { ComponentType } from 'react';
import { AuditPage } from '../features/audit/AuditPage';
import { CardsPage } from '../features/cards/CardsPage';
import { HeldFilesPage, useHeldFiles } from '../features/held-files/HeldFilesPage';
import { OverviewPage } from '../features/overview/OverviewPage';
import { ReportsPage, useOpenReports } from '../features/reports/ReportsPage';
import { SavedRepliesPage } from '../features/saved-replies/SavedRepliesPage';
import { InboxPage, useOpenTickets } from '../features/tickets/InboxPage';

export interface ConsoleSection {
  /** The page answers `/path` and `/path/:id`. */
  path: string;
  label: string;
  icon: Icon;
  page: ComponentType;
  /** How many things wait here, for the rail's badge. */
  useWaiting?: () => number | undefined;
}

/** The rail, top to bottom. A line here is all that a new page needs. */
export const SECTIONS: ConsoleSection[] = [
  {
    path: 'tickets',
    label: 'Tickets',
    icon: TrayIcon,
    page: InboxPage,
    useWaiting: useOpenTickets,
  },
  { path: 'cards', label: 'Cards', icon: CardsIcon, page: CardsPage },
  {
    path: 'reports',
    label: 'Reports',
    icon: FlagIcon,
    page: ReportsPage,
    useWaiting: useOpenReports,
  },
  {
    path: 'held',
    label: 'Held',
    icon: HandPalmIcon,
    page: HeldFilesPage,
    useWaiting: useHeldFiles,
  },
  { path: 'overview', label: 'Overview', icon: GaugeIcon, page: OverviewPage },
  { path: 'replies', label: 'Replies', icon: ChatTextIcon, page: SavedRepliesPage },
  { path: 'audit', label: 'Audit', icon: ClockCounterClockwiseIcon, page: AuditPage },
];
