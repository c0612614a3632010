import { renderGuidePage } from './guidePage';
import { indexPage } from './pageIndex';
import { FESTIVAL_SITE } from './pages/festivals';
import { FOOD_SITE } from './pages/food';
import { HEALTH_SITE } from './pages/health';
import { HINDI_SITE } from './pages/hindi';
import { MONEY_SITE } from './pages/money';
import { TAMIL_SITE } from './pages/tamil';
import { TRAVEL_SITE } from './pages/travel';

const SITES = [TRAVEL_SITE, FESTIVAL_SITE, FOOD_SITE, HEALTH_SITE, MONEY_SITE, HINDI_SITE, TAMIL_SITE];

/** What the fake search engine finds until `PUT /search/pages` replaces it. All of it is model-written. */
export const DEFAULT_PAGES = SITES.flatMap((site) =>
  site.guides.map((guide) => indexPage(renderGuidePage(site, guide))),
);
