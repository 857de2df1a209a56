// One by one, since Metro would bundle every icon behind the package's index.
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Calendar from "lucide-react-native/icons/calendar";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import Database from "lucide-react-native/icons/database";
import Delete from "lucide-react-native/icons/delete";
import DollarSign from "lucide-react-native/icons/dollar-sign";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import MapIcon from "lucide-react-native/icons/map";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share from "lucide-react-native/icons/share";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Smartphone from "lucide-react-native/icons/smartphone";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import Table from "lucide-react-native/icons/table";
import Tag from "lucide-react-native/icons/tag";
import Trash2 from "lucide-react-native/icons/trash-2";
import Type from "lucide-react-native/icons/type";
import Undo2 from "lucide-react-native/icons/undo-2";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";

export const ICONS = {
  "arrow-down": ArrowDown,
  "arrow-up": ArrowUp,
  calendar: Calendar,
  "chart-no-axes-column": ChartNoAxesColumn,
  check: Check,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  circle: Circle,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  "circle-x": CircleX,
  clock: Clock,
  database: Database,
  delete: Delete,
  "dollar-sign": DollarSign,
  download: Download,
  "file-text": FileText,
  gift: Gift,
  heart: Heart,
  info: Info,
  lock: Lock,
  "lock-open": LockOpen,
  map: MapIcon,
  minus: Minus,
  pencil: Pencil,
  plus: Plus,
  search: Search,
  settings: Settings,
  share: Share,
  "shopping-bag": ShoppingBag,
  "sliders-horizontal": SlidersHorizontal,
  smartphone: Smartphone,
  star: Star,
  sun: Sun,
  table: Table,
  tag: Tag,
  "trash-2": Trash2,
  type: Type,
  "undo-2": Undo2,
  users: Users,
  x: X,
};

export type IconName = keyof typeof ICONS;
