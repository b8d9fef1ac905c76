// One import for each icon, because Metro does not drop unused exports.
import { faCircle as faCircleRegular } from '@fortawesome/free-regular-svg-icons/faCircle';
import { faClock as faClockRegular } from '@fortawesome/free-regular-svg-icons/faClock';
import { faComment as faCommentRegular } from '@fortawesome/free-regular-svg-icons/faComment';
import { faCopy as faCopyRegular } from '@fortawesome/free-regular-svg-icons/faCopy';
import { faHeart as faHeartRegular } from '@fortawesome/free-regular-svg-icons/faHeart';
import { faStar as faStarRegular } from '@fortawesome/free-regular-svg-icons/faStar';
import { faArrowRotateLeft } from '@fortawesome/free-solid-svg-icons/faArrowRotateLeft';
import { faArrowsSpin } from '@fortawesome/free-solid-svg-icons/faArrowsSpin';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faBellConcierge } from '@fortawesome/free-solid-svg-icons/faBellConcierge';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faBriefcase } from '@fortawesome/free-solid-svg-icons/faBriefcase';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChildren } from '@fortawesome/free-solid-svg-icons/faChildren';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faDumbbell } from '@fortawesome/free-solid-svg-icons/faDumbbell';
import { faEarthEurope } from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFerry } from '@fortawesome/free-solid-svg-icons/faFerry';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faKitchenSet } from '@fortawesome/free-solid-svg-icons/faKitchenSet';
import { faLandmark } from '@fortawesome/free-solid-svg-icons/faLandmark';
import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faMartiniGlass } from '@fortawesome/free-solid-svg-icons/faMartiniGlass';
import { faMountainSun } from '@fortawesome/free-solid-svg-icons/faMountainSun';
import { faMugSaucer } from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import { faPaw } from '@fortawesome/free-solid-svg-icons/faPaw';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faShirt } from '@fortawesome/free-solid-svg-icons/faShirt';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { faSpa } from '@fortawesome/free-solid-svg-icons/faSpa';
import { faSquareParking } from '@fortawesome/free-solid-svg-icons/faSquareParking';
import { faStairs } from '@fortawesome/free-solid-svg-icons/faStairs';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faStarHalfStroke } from '@fortawesome/free-solid-svg-icons/faStarHalfStroke';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUmbrellaBeach } from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import { faVanShuttle } from '@fortawesome/free-solid-svg-icons/faVanShuttle';
import { faWaterLadder } from '@fortawesome/free-solid-svg-icons/faWaterLadder';
import { faWheelchair } from '@fortawesome/free-solid-svg-icons/faWheelchair';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
  account: faUser,
  addPhoto: faCamera,
  arrowUp: faArrowUp,
  back: faChevronLeft,
  bar: faMartiniGlass,
  beach: faUmbrellaBeach,
  bell: faBellConcierge,
  block: faBan,
  breakfast: faMugSaucer,
  briefcase: faBriefcase,
  call: faPhone,
  check: faCheck,
  checked: faCircleCheck,
  circle: faCircleRegular,
  city: faCity,
  clock: faClockRegular,
  close: faXmark,
  comment: faCommentRegular,
  compare: faScaleBalanced,
  converted: faRightLeft,
  copy: faCopyRegular,
  country: faEarthEurope,
  deal: faTag,
  delete: faTrash,
  depart: faCircleDot,
  directions: faDiamondTurnRight,
  driving: faCar,
  edit: faPen,
  expand: faChevronDown,
  external: faArrowUpRightFromSquare,
  family: faChildren,
  ferry: faFerry,
  filter: faSliders,
  forward: faChevronRight,
  guide: faBookOpen,
  gym: faDumbbell,
  heart: faHeart,
  heartOutline: faHeartRegular,
  hidden: faEyeSlash,
  hotel: faBed,
  kitchen: faKitchenSet,
  laundry: faShirt,
  library: faImages,
  theme: faCircleHalfStroke,
  list: faListUl,
  locate: faLocationArrow,
  map: faMap,
  moderation: faShieldHalved,
  more: faEllipsis,
  offline: faCloudArrowDown,
  parking: faSquareParking,
  pets: faPaw,
  pin: faLocationDot,
  pool: faWaterLadder,
  refresh: faRotateRight,
  region: faMountainSun,
  report: faFlag,
  restaurant: faUtensils,
  roundabout: faArrowsSpin,
  search: faMagnifyingGlass,
  share: faArrowUpFromBracket,
  shuttle: faVanShuttle,
  sight: faLandmark,
  snowflake: faSnowflake,
  spa: faSpa,
  stairs: faStairs,
  star: faStar,
  starHalf: faStarHalfStroke,
  starOutline: faStarRegular,
  tip: faLightbulb,
  uTurn: faArrowRotateLeft,
  walking: faPersonWalking,
  warning: faTriangleExclamation,
  website: faGlobe,
  wheelchair: faWheelchair,
  wifi: faWifi,
  zoomIn: faMagnifyingGlassPlus,
};

export type IconName = keyof typeof ICONS;
