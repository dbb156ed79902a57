import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Alert02Icon from "@hugeicons/core-free-icons/Alert02Icon";
import ArchiveIcon from "@hugeicons/core-free-icons/ArchiveIcon";
import ArrowDown01Icon from "@hugeicons/core-free-icons/ArrowDown01Icon";
import ArrowDown02Icon from "@hugeicons/core-free-icons/ArrowDown02Icon";
import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import ArrowLeft02Icon from "@hugeicons/core-free-icons/ArrowLeft02Icon";
import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import ArrowTurnBackwardIcon from "@hugeicons/core-free-icons/ArrowTurnBackwardIcon";
import ArrowUp02Icon from "@hugeicons/core-free-icons/ArrowUp02Icon";
import Calendar03Icon from "@hugeicons/core-free-icons/Calendar03Icon";
import CallIcon from "@hugeicons/core-free-icons/CallIcon";
import Camera01Icon from "@hugeicons/core-free-icons/Camera01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import ChartHistogramIcon from "@hugeicons/core-free-icons/ChartHistogramIcon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import CheckmarkSquare02Icon from "@hugeicons/core-free-icons/CheckmarkSquare02Icon";
import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import ContactBookIcon from "@hugeicons/core-free-icons/ContactBookIcon";
import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import DashboardSquare01Icon from "@hugeicons/core-free-icons/DashboardSquare01Icon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import DeliveryTruck01Icon from "@hugeicons/core-free-icons/DeliveryTruck01Icon";
import Download04Icon from "@hugeicons/core-free-icons/Download04Icon";
import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import FileImportIcon from "@hugeicons/core-free-icons/FileImportIcon";
import Globe02Icon from "@hugeicons/core-free-icons/Globe02Icon";
import HashtagIcon from "@hugeicons/core-free-icons/HashtagIcon";
import Image01Icon from "@hugeicons/core-free-icons/Image01Icon";
import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import Invoice01Icon from "@hugeicons/core-free-icons/Invoice01Icon";
import Layout2ColumnIcon from "@hugeicons/core-free-icons/Layout2ColumnIcon";
import Location01Icon from "@hugeicons/core-free-icons/Location01Icon";
import Mail01Icon from "@hugeicons/core-free-icons/Mail01Icon";
import Message01Icon from "@hugeicons/core-free-icons/Message01Icon";
import MinusSignIcon from "@hugeicons/core-free-icons/MinusSignIcon";
import Money01Icon from "@hugeicons/core-free-icons/Money01Icon";
import Moon02Icon from "@hugeicons/core-free-icons/Moon02Icon";
import MoreHorizontalIcon from "@hugeicons/core-free-icons/MoreHorizontalIcon";
import Navigation03Icon from "@hugeicons/core-free-icons/Navigation03Icon";
import Notification03Icon from "@hugeicons/core-free-icons/Notification03Icon";
import PackageIcon from "@hugeicons/core-free-icons/PackageIcon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import PercentIcon from "@hugeicons/core-free-icons/PercentIcon";
import RulerIcon from "@hugeicons/core-free-icons/RulerIcon";
import ScissorIcon from "@hugeicons/core-free-icons/ScissorIcon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import SentIcon from "@hugeicons/core-free-icons/SentIcon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import Share08Icon from "@hugeicons/core-free-icons/Share08Icon";
import SignatureIcon from "@hugeicons/core-free-icons/SignatureIcon";
import SquareIcon from "@hugeicons/core-free-icons/SquareIcon";
import Store01Icon from "@hugeicons/core-free-icons/Store01Icon";
import Tag01Icon from "@hugeicons/core-free-icons/Tag01Icon";
import Tick02Icon from "@hugeicons/core-free-icons/Tick02Icon";
import Upload04Icon from "@hugeicons/core-free-icons/Upload04Icon";
import UserIcon from "@hugeicons/core-free-icons/UserIcon";
import UserMultipleIcon from "@hugeicons/core-free-icons/UserMultipleIcon";
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";
import Wallet01Icon from "@hugeicons/core-free-icons/Wallet01Icon";
import WhatsappIcon from "@hugeicons/core-free-icons/WhatsappIcon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";

// Imported one by one: the package's index would add every icon to the bundle.
export const ICONS = {
  add: Add01Icon,
  alert: Alert02Icon,
  archive: ArchiveIcon,
  back: ArrowLeft02Icon,
  backup: Upload04Icon,
  bell: Notification03Icon,
  business: Store01Icon,
  calendar: Calendar03Icon,
  camera: Camera01Icon,
  client: UserIcon,
  clients: UserMultipleIcon,
  clock: Clock01Icon,
  close: Cancel01Icon,
  contacts: ContactBookIcon,
  copy: Copy01Icon,
  cut: ScissorIcon,
  dashboard: DashboardSquare01Icon,
  delete: Delete02Icon,
  directions: Navigation03Icon,
  down: ArrowDown01Icon,
  edit: PencilEdit02Icon,
  email: Mail01Icon,
  expense: Wallet01Icon,
  forward: ArrowRight01Icon,
  import: FileImportIcon,
  info: InformationCircleIcon,
  invoice: Invoice01Icon,
  job: Wrench01Icon,
  language: Globe02Icon,
  message: Message01Icon,
  minus: MinusSignIcon,
  money: Money01Icon,
  more: MoreHorizontalIcon,
  moveDown: ArrowDown02Icon,
  moveUp: ArrowUp02Icon,
  number: HashtagIcon,
  opening: Layout2ColumnIcon,
  order: DeliveryTruck01Icon,
  paid: CheckmarkCircle02Icon,
  percent: PercentIcon,
  phone: CallIcon,
  photo: Image01Icon,
  place: Location01Icon,
  preview: ViewIcon,
  previous: ArrowLeft01Icon,
  quote: File02Icon,
  report: ChartHistogramIcon,
  restore: Download04Icon,
  search: Search01Icon,
  send: SentIcon,
  settings: Settings01Icon,
  share: Share08Icon,
  signature: SignatureIcon,
  sizes: RulerIcon,
  stock: PackageIcon,
  tag: Tag01Icon,
  theme: Moon02Icon,
  tick: Tick02Icon,
  ticked: CheckmarkSquare02Icon,
  undo: ArrowTurnBackwardIcon,
  unticked: SquareIcon,
  whatsApp: WhatsappIcon,
} as const;
