// One by one, since Metro would bundle every icon behind the package's index.
import Armchair from "lucide-react-native/icons/armchair";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Baby from "lucide-react-native/icons/baby";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bus from "lucide-react-native/icons/bus";
import Cake from "lucide-react-native/icons/cake";
import Calendar from "lucide-react-native/icons/calendar";
import Camera from "lucide-react-native/icons/camera";
import Car from "lucide-react-native/icons/car";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import Coffee from "lucide-react-native/icons/coffee";
import Database from "lucide-react-native/icons/database";
import Delete from "lucide-react-native/icons/delete";
import Divide from "lucide-react-native/icons/divide";
import DollarSign from "lucide-react-native/icons/dollar-sign";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Flower2 from "lucide-react-native/icons/flower-2";
import FolderInput from "lucide-react-native/icons/folder-input";
import Fuel from "lucide-react-native/icons/fuel";
import Gem from "lucide-react-native/icons/gem";
import Gift from "lucide-react-native/icons/gift";
import Heart from "lucide-react-native/icons/heart";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import History from "lucide-react-native/icons/history";
import Info from "lucide-react-native/icons/info";
import Landmark from "lucide-react-native/icons/landmark";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import Mic from "lucide-react-native/icons/mic";
import Minus from "lucide-react-native/icons/minus";
import Mountain from "lucide-react-native/icons/mountain";
import Music from "lucide-react-native/icons/music";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Pencil from "lucide-react-native/icons/pencil";
import Plane from "lucide-react-native/icons/plane";
import Plus from "lucide-react-native/icons/plus";
import Receipt from "lucide-react-native/icons/receipt";
import Repeat from "lucide-react-native/icons/repeat";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Shapes from "lucide-react-native/icons/shapes";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Ship from "lucide-react-native/icons/ship";
import Shirt from "lucide-react-native/icons/shirt";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import ShoppingCart from "lucide-react-native/icons/shopping-cart";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sparkles from "lucide-react-native/icons/sparkles";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import Table from "lucide-react-native/icons/table";
import Tag from "lucide-react-native/icons/tag";
import Target from "lucide-react-native/icons/target";
import Tent from "lucide-react-native/icons/tent";
import Ticket from "lucide-react-native/icons/ticket";
import TrainFront from "lucide-react-native/icons/train-front";
import Trash2 from "lucide-react-native/icons/trash-2";
import Type from "lucide-react-native/icons/type";
import Undo2 from "lucide-react-native/icons/undo-2";
import Users from "lucide-react-native/icons/users";
import Utensils from "lucide-react-native/icons/utensils";
import Wallet from "lucide-react-native/icons/wallet";
import Wine from "lucide-react-native/icons/wine";
import X from "lucide-react-native/icons/x";

export const ICONS = {
  armchair: Armchair,
  "arrow-down": ArrowDown,
  "arrow-up": ArrowUp,
  baby: Baby,
  "bed-double": BedDouble,
  bus: Bus,
  cake: Cake,
  calendar: Calendar,
  camera: Camera,
  car: Car,
  "chart-no-axes-column": ChartNoAxesColumn,
  check: Check,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  "chevrons-up-down": ChevronsUpDown,
  circle: Circle,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  "circle-x": CircleX,
  clock: Clock,
  coffee: Coffee,
  database: Database,
  delete: Delete,
  divide: Divide,
  "dollar-sign": DollarSign,
  download: Download,
  "file-text": FileText,
  "flower-2": Flower2,
  "folder-input": FolderInput,
  fuel: Fuel,
  gem: Gem,
  gift: Gift,
  heart: Heart,
  "heart-pulse": HeartPulse,
  history: History,
  info: Info,
  landmark: Landmark,
  lightbulb: Lightbulb,
  lock: Lock,
  "lock-open": LockOpen,
  mail: Mail,
  map: MapIcon,
  mic: Mic,
  minus: Minus,
  mountain: Mountain,
  music: Music,
  "party-popper": PartyPopper,
  pencil: Pencil,
  plane: Plane,
  plus: Plus,
  receipt: Receipt,
  repeat: Repeat,
  search: Search,
  settings: Settings,
  shapes: Shapes,
  share: Share,
  "shield-check": ShieldCheck,
  ship: Ship,
  shirt: Shirt,
  "shopping-bag": ShoppingBag,
  "shopping-cart": ShoppingCart,
  "sliders-horizontal": SlidersHorizontal,
  smartphone: Smartphone,
  sparkles: Sparkles,
  star: Star,
  sun: Sun,
  table: Table,
  tag: Tag,
  target: Target,
  tent: Tent,
  ticket: Ticket,
  "train-front": TrainFront,
  "trash-2": Trash2,
  type: Type,
  "undo-2": Undo2,
  users: Users,
  utensils: Utensils,
  wallet: Wallet,
  wine: Wine,
  x: X,
};

export type IconName = keyof typeof ICONS;
