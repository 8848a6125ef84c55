// Icons are imported one by one because the package's index adds 4 MB to the bundle.
import Activity from "iconsax-react-nativejs/dist/esm/Activity";
import Add from "iconsax-react-nativejs/dist/esm/Add";
import ArrowDown2 from "iconsax-react-nativejs/dist/esm/ArrowDown2";
import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import ArrowRight from "iconsax-react-nativejs/dist/esm/ArrowRight";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import ArrowSwapHorizontal from "iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal";
import ArrowUp2 from "iconsax-react-nativejs/dist/esm/ArrowUp2";
import Book1 from "iconsax-react-nativejs/dist/esm/Book1";
import Box from "iconsax-react-nativejs/dist/esm/Box";
import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import Call from "iconsax-react-nativejs/dist/esm/Call";
import Camera from "iconsax-react-nativejs/dist/esm/Camera";
import Category from "iconsax-react-nativejs/dist/esm/Category";
import Chart from "iconsax-react-nativejs/dist/esm/Chart";
import ClipboardText from "iconsax-react-nativejs/dist/esm/ClipboardText";
import ClipboardTick from "iconsax-react-nativejs/dist/esm/ClipboardTick";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import CloseCircle from "iconsax-react-nativejs/dist/esm/CloseCircle";
import Cloud from "iconsax-react-nativejs/dist/esm/Cloud";
import CloudConnection from "iconsax-react-nativejs/dist/esm/CloudConnection";
import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import CloudSunny from "iconsax-react-nativejs/dist/esm/CloudSunny";
import Danger from "iconsax-react-nativejs/dist/esm/Danger";
import DocumentText from "iconsax-react-nativejs/dist/esm/DocumentText";
import DocumentUpload from "iconsax-react-nativejs/dist/esm/DocumentUpload";
import Drop from "iconsax-react-nativejs/dist/esm/Drop";
import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import ExportCurve from "iconsax-react-nativejs/dist/esm/ExportCurve";
import Filter from "iconsax-react-nativejs/dist/esm/Filter";
import Flag from "iconsax-react-nativejs/dist/esm/Flag";
import Flash from "iconsax-react-nativejs/dist/esm/Flash";
import Gallery from "iconsax-react-nativejs/dist/esm/Gallery";
import Gps from "iconsax-react-nativejs/dist/esm/Gps";
import ImportCurve from "iconsax-react-nativejs/dist/esm/ImportCurve";
import InfoCircle from "iconsax-react-nativejs/dist/esm/InfoCircle";
import Keyboard from "iconsax-react-nativejs/dist/esm/Keyboard";
import Location from "iconsax-react-nativejs/dist/esm/Location";
import Lock from "iconsax-react-nativejs/dist/esm/Lock";
import LogoutCurve from "iconsax-react-nativejs/dist/esm/LogoutCurve";
import Map1 from "iconsax-react-nativejs/dist/esm/Map1";
import Maximize from "iconsax-react-nativejs/dist/esm/Maximize";
import Medal from "iconsax-react-nativejs/dist/esm/Medal";
import MessageText from "iconsax-react-nativejs/dist/esm/MessageText";
import MinusCircle from "iconsax-react-nativejs/dist/esm/MinusCirlce";
import Mobile from "iconsax-react-nativejs/dist/esm/Mobile";
import Moon from "iconsax-react-nativejs/dist/esm/Moon";
import More from "iconsax-react-nativejs/dist/esm/More";
import Notification from "iconsax-react-nativejs/dist/esm/Notification";
import Personalcard from "iconsax-react-nativejs/dist/esm/Personalcard";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import Radar2 from "iconsax-react-nativejs/dist/esm/Radar2";
import Radio from "iconsax-react-nativejs/dist/esm/Radio";
import Refresh from "iconsax-react-nativejs/dist/esm/Refresh";
import Ruler from "iconsax-react-nativejs/dist/esm/Ruler";
import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import SearchNormal1 from "iconsax-react-nativejs/dist/esm/SearchNormal1";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import Setting2 from "iconsax-react-nativejs/dist/esm/Setting2";
import ShieldTick from "iconsax-react-nativejs/dist/esm/ShieldTick";
import Sms from "iconsax-react-nativejs/dist/esm/Sms";
import Sound from "iconsax-react-nativejs/dist/esm/Sound";
import Speedometer from "iconsax-react-nativejs/dist/esm/Speedometer";
import Sun1 from "iconsax-react-nativejs/dist/esm/Sun1";
import Task from "iconsax-react-nativejs/dist/esm/Task";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import Trash from "iconsax-react-nativejs/dist/esm/Trash";
import TrendUp from "iconsax-react-nativejs/dist/esm/TrendUp";
import User from "iconsax-react-nativejs/dist/esm/User";
import Warning2 from "iconsax-react-nativejs/dist/esm/Warning2";
import Wind from "iconsax-react-nativejs/dist/esm/Wind";
import Wind2 from "iconsax-react-nativejs/dist/esm/Wind2";
import type { ViewStyle } from "react-native";
import type { StatusTone } from "../theme/tones";

export const ICONS = {
  Activity,
  Add,
  ArrowDown2,
  ArrowLeft2,
  ArrowRight,
  ArrowRight2,
  ArrowSwapHorizontal,
  ArrowUp2,
  Book1,
  Box,
  Buildings2,
  Calendar,
  Call,
  Camera,
  Category,
  Chart,
  ClipboardText,
  ClipboardTick,
  Clock,
  Close: Add,
  CloseCircle,
  Cloud,
  CloudConnection,
  CloudCross,
  CloudSunny,
  Danger,
  DocumentText,
  DocumentUpload,
  Drop,
  Edit2,
  ExportCurve,
  Filter,
  Flag,
  Flash,
  Gallery,
  Gps,
  ImportCurve,
  Info: InfoCircle,
  Keyboard,
  Location,
  Lock,
  LogoutCurve,
  Map1,
  Maximize,
  Medal,
  MessageText,
  MinusCircle,
  Mobile,
  Moon,
  More,
  Notification,
  Personalcard,
  Profile2User,
  Radar2,
  Radio,
  Refresh,
  Ruler,
  ScanBarcode,
  SearchNormal1,
  Send2,
  Setting2,
  ShieldTick,
  Sms,
  Sound,
  Speedometer,
  Sun1,
  Task,
  TickCircle,
  Timer1,
  Trash,
  TrendUp,
  User,
  Warning2,
  Wind,
  Wind2,
};

export type IconName = keyof typeof ICONS;

/** Iconsax has neither a plain cross nor an "i", so both are rotations of other icons. */
export const ICON_TRANSFORMS: Partial<Record<IconName, ViewStyle["transform"]>> = {
  Close: [{ rotate: "45deg" }, { scale: 1.25 }],
  Info: [{ rotate: "180deg" }],
};

export const TONE_ICONS: Record<StatusTone, IconName> = {
  success: "TickCircle",
  warning: "Danger",
  critical: "Warning2",
  neutral: "Lock",
  info: "Info",
};
