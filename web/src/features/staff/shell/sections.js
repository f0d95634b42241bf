import { rolesFor, staffRoles } from "@payana/common/staff.js";
import {
  CalendarClock,
  CalendarOff,
  ChartNoAxesColumn,
  ClockAlert,
  IndianRupee,
  Landmark,
  MessagesSquare,
  Plane,
  ScrollText,
  Search,
  Siren,
  Tag,
  Users,
  UserX,
  Wallet
} from "lucide-react";
import { BookingsPage } from "../bookings/BookingsPage.jsx";
import { StuckPage, UnassignedPage } from "../bookings/RideQueues.jsx";
import { TravelPage } from "../bookings/TravelPage.jsx";
import { EmergenciesPage } from "../emergencies/EmergenciesPage.jsx";
import { BankAccountsPage } from "../payouts/BankAccountsPage.jsx";
import { WithdrawalsPage } from "../payouts/WithdrawalsPage.jsx";
import { FareRulesPage } from "../prices/FareRulesPage.jsx";
import { PromosPage } from "../prices/PromosPage.jsx";
import { AuditPage } from "../service/AuditPage.jsx";
import { HolidaysPage } from "../service/HolidaysPage.jsx";
import { MembersPage } from "../service/MembersPage.jsx";
import { TodayPage } from "../service/TodayPage.jsx";
import { SuspendedDriversPage } from "../tickets/SuspendedDriversPage.jsx";
import { TicketsPage } from "../tickets/TicketsPage.jsx";

const { support, finance, admin } = rolesFor;

const sections = [
  { group: "help", name: "emergencies", icon: Siren, roles: support, page: EmergenciesPage, tone: "danger" },
  { group: "help", name: "tickets", icon: MessagesSquare, roles: support, page: TicketsPage },
  { group: "help", name: "suspensions", icon: UserX, roles: support, page: SuspendedDriversPage },
  { group: "trips", name: "bookings", icon: Search, roles: support, page: BookingsPage },
  { group: "trips", name: "unassigned", icon: CalendarClock, roles: support, page: UnassignedPage },
  { group: "trips", name: "stuck", icon: ClockAlert, roles: support, page: StuckPage, tone: "warning" },
  { group: "trips", name: "travel", icon: Plane, roles: support, page: TravelPage },
  { group: "money", name: "accounts", icon: Landmark, roles: finance, page: BankAccountsPage },
  { group: "money", name: "withdrawals", icon: Wallet, roles: finance, page: WithdrawalsPage },
  { group: "money", name: "fares", icon: IndianRupee, roles: finance, page: FareRulesPage },
  { group: "money", name: "promos", icon: Tag, roles: finance, page: PromosPage },
  { group: "service", name: "today", icon: ChartNoAxesColumn, roles: staffRoles, page: TodayPage },
  { group: "service", name: "holidays", icon: CalendarOff, roles: support, page: HolidaysPage },
  { group: "service", name: "members", icon: Users, roles: admin, page: MembersPage },
  { group: "service", name: "audit", icon: ScrollText, roles: admin, page: AuditPage }
];

export const getAllowedSections = ({ role }) => sections.filter(({ roles }) => roles.includes(role));
