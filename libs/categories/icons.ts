import { foldForSearch } from "../text/fold";

/** By Lucide name: what a screen reader calls each picture, and the words that suggest it. */
const PICTURES = {
  landmark: ["Venue", "venue hall church ceremony reception museum site"],
  utensils: [
    "Food",
    "food meal catering caterer dinner lunch restaurant dining eating",
  ],
  bus: ["Bus", "transport transportation bus coach transfer shuttle"],
  "flower-2": ["Flower", "decor decoration flower florist floral bouquet"],
  gift: ["Gift", "gift present favour favor souvenir prize"],
  shapes: ["Shapes", "other misc miscellaneous extra"],
  "bed-double": ["Bed", "hotel accommodation hostel lodging room stay"],
  plane: ["Plane", "flight plane airfare travel honeymoon"],
  "train-front": ["Train", "train rail metro subway tram"],
  car: ["Car", "car taxi cab parking toll"],
  ship: ["Ship", "ferry boat cruise"],
  fuel: ["Fuel", "fuel petrol gas diesel"],
  wine: ["Wine", "drink wine bar beer alcohol beverage"],
  coffee: ["Coffee", "coffee cafe tea snack breakfast"],
  cake: ["Cake", "cake dessert sweet"],
  "shopping-cart": ["Trolley", "grocery supermarket supply"],
  "shopping-bag": ["Bag", "shopping merchandise swag"],
  ticket: ["Ticket", "ticket activity entry attraction sightseeing"],
  music: ["Music", "music band dj choir"],
  mic: ["Microphone", "entertainment speaker sound audio"],
  camera: [
    "Camera",
    "photo photography photographer video videography videographer",
  ],
  "party-popper": ["Party", "party firework game balloon"],
  shirt: ["Shirt", "attire clothes clothing dress suit outfit costume shirt"],
  gem: ["Gem", "ring jewellery jewelry"],
  sparkles: ["Sparkles", "beauty hair makeup cleaning laundry"],
  mail: ["Envelope", "invitation invite stationery postage printing"],
  tent: ["Tent", "tent marquee camping"],
  armchair: ["Chair", "furniture chair hire rental"],
  lightbulb: ["Light", "light lighting equipment power"],
  users: ["People", "staff guest volunteer planner officiant"],
  mountain: ["Mountain", "tour hiking excursion ski"],
  "heart-pulse": ["Health", "health medical medicine pharmacy"],
  "shield-check": ["Shield", "insurance security contingency"],
  receipt: ["Receipt", "fee tax tip visa licence license permit"],

  baby: ["Child", "kid child children childcare baby"],
} as const;

export type CategoryIcon = keyof typeof PICTURES;

export const CATEGORY_ICONS = Object.keys(PICTURES) as [
  CategoryIcon,
  ...CategoryIcon[],
];

export function iconLabel(icon: CategoryIcon): string {
  return PICTURES[icon][0];
}

/** The picture for the first word of a name that suggests one. */
export function likelyIcon(name: string): CategoryIcon | null {
  for (const word of foldForSearch(name)
    .toLowerCase()
    .match(/[a-z]+/g) ?? []) {
    const forms = [
      word,
      word.replace(/s$/, ""),
      word.replace(/es$/, ""),
      word.replace(/ies$/, "y"),
    ];
    const icon = CATEGORY_ICONS.find((candidate) =>
      PICTURES[candidate][1].split(" ").some((hint) => forms.includes(hint)),
    );
    if (icon) return icon;
  }
  return null;
}
