# The phrases that give a request its structure, grouped by tag. A phrase can have several tags.
# "a|b" is either word and "a?" is an optional word. Words are normalized (lower case, no
# apostrophes), and the longest phrase wins.

article: the
indefinite: a, an, some, any, another
possessive: my, our, your, his, her, their, this
is: is
and: and, plus
or: or, nor, or maybe|perhaps|even|else|possibly, and or
# Ends the scope of a negation.
clauseStart: i, im, id, we, but, so, just, find, show, give, lets, maybe, how|what about,
  i think|guess|suppose, where, wheres, get me|us, lets get|have|do|grab|try, id like|love|prefer,
  take me|us to

# Asks for a search.
request:
  find, finding, locate, search, searching, look, looking, show, want, wants, wanna, need, needs,
  crave, craving, recommend, suggest, suggestion, suggestions, recommendation, recommendations,
  ideas, gimme, get|give|grab|bring|fetch|surprise me|us, id|would like|love|prefer,
  feel|feeling like, in the mood for?, how|what about, lets get|have|do|grab|try, go for,
  whats good, i|we could use, take me|us to, hankering, look|looking|search|searching for,
  wouldnt mind, id|would rather, i said, wish i|we had
# Names eating in general. With it, a request is complete and not a follow-up.
dining:
  restaurant, restaurants, eatery, eateries, food, foods, cuisine, cuisines, eat, eats, eating,
  dine, dining, meal, meals, grub, chow, fare, bite, hungry, starving, starved, famished, peckish,
  hangry, feed me|us, anything|anywhere|everything but|except, dinning
# Stands for a place or a result.
venue:
  place, places, spot, spots, joint, joints, shop, shops, store, stores, parlor, parlors, parlour,
  stand, stands, establishment, establishments, venue, venues, houses, somewhere, someplace,
  anywhere, anyplace, something, anything, ones, one that|with|thats, option, options,
  place|places|spot|somewhere|someplace to, parlours, facility, facilities, truck, trucks, stall,
  stalls, vendor, vendors, something hot|cold|big|different
# Belongs to the food after it.
preparation:
  fried, deep|pan|stir fried, grilled, baked, roasted, roast, smoked, steamed, boiled, broiled,
  braised, seared, sauteed, blackened, stuffed, breaded, glazed, poached, toasted, iced, frozen,
  pickled, fresh|freshly squeezed|brewed|baked, scrambled, marinated, rolled, wrapped, charred,
  chopped, sliced, shredded, mixed, melted, candied

# A restaurant's name follows.
nameCue: at, from, does, is, wheres, hows, called, named, call, phone, dial, visit,
  directions|direction|navigate|route|way|drive|head|go|going|get|number|numbers|address|far|distance to,
  to go to, take|bring|get|direct|navigate|drive|guide|lead|point|route me|us to,
  directions|number|numbers|address|hours|menu|reviews|review|rating|ratings|prices|range|listing|location|locations for|of,
  rating|ratings|reviews|information|info on|about, phone|telephone number|numbers to|for|of, will,
  coupon|coupons|deals|specials for, is|does this|that, know|see|check|wonder if
# A food follows.
foodCue:
  serve, serves, serving, sell, sells, selling, eat, order, crave, craving, get, buy, grab, try,
  makes, who has, in the mood for, hungry|craving|hankering|known|famous|dying for,
  feel|feeling like, specialize|specializes|specializing|interested in,
  bowl|cup|slice|slices|plate|glass|bottle|piece|order|side|box|bucket|rack|scoop|pot|stack|pint of,
  bottles|glasses|cups|bowls|varieties|variety|selection|types|kinds of
# A feature follows: "with a fireplace".
featureCue:
  with, has, have, having, offer, offers, offering, feature, features, featuring, provide, provides,
  include, includes, for, one with
# An adjective or a verb follows, never a name.
descriptionCue:
  that|which|who is|are, thats, that, be, very, too, really, super, pretty, quite, fairly, rather,
  so, more, most, less, somewhat, extremely, kinda, somewhere, someplace, something, anything,
  nothing, i, im, we, you, they, allow, allows, allowing, accept, accepts, accepting, takes,
  require, requires, requiring, permit, permits, play, plays, playing, watch, watching, wear,
  celebrate, want|wants|like|need|needs|love|able|trying|have|has to,
  place|places|spot|somewhere|someplace to, bring, use, pay,
  i|we|you|they can|could|will|would|should, that will|can

# Part of a name before an unknown word: "Little Luca".
namePrefix:
  little, big, old, new, long, hot, cold, top, first, home, city, town, country, far, famous,
  friendly, fresh, sweet, grand, original, small, large, huge, high, family, fine, express, world,
  hard, last, hungry, super, mi, happy, crazy, young
# Part of a name after a food: "Waffle House".
nameSuffix: house, kitchen, shack, express, company, co, in a|the box|basket|bowl|cup|bag|hole
# Joins two parts of a name.
nameLink: of, of the
# Words that a request has only as part of a name.
properNoun: n, in and out
# Has a capital without being a restaurant's name.
capitalized:
  american express, diners club, apple|google pay, visa, mastercard, amex, paypal, bitcoin, yelp, zagat,
  michelin star|stars|starred?, christmas, thanksgiving, valentines day?, coke, pepsi, keto, paleo,
  chicago|detroit|texas|neapolitan style, new york|england|orleans style, neapolitan, saybite, say bite

# A location follows.
locationCue:
  in, on, near, near to, around, by, along, off, off of, close|next|closest|nearest|closer to,
  beside, behind, opposite, across from, inside, outside of, toward, towards, on|at the corner of,
  on my|the|our way to
# A location follows, after a distance: "a mile from Fenway".
originCue: of, from, to, of the, away from
at: at, around, at about|around
locationNoun:
  street, streets, st, avenue, ave, road, rd, boulevard, blvd, drive, dr, lane, ln, parkway, pkwy,
  highway, hwy, freeway, expressway, turnpike, interstate, route, exit, square, sq, plaza, circle,
  district, quarter, neighborhood, neighbourhood, village, city, county, heights, hill, hills, park,
  beach, bay, harbor, harbour, pier, wharf, island, lake, river, ocean, water, waterfront, bridge,
  station, terminal, mall, center, centre, campus, college, university, school, hospital, museum,
  library, stadium, arena, ballpark, theater, theatre, cinema, zoo, aquarium, church, hotel, motel,
  end, side, crossing, corner, court, common, commons, yard
# A location even without a preposition.
district: downtown, down town, uptown, midtown, chinatown, koreatown, japantown, airport

negation:
  no, not, non, never, without, except, except for, excluding, exclude, besides, minus, nothing,
  neither, anything|anywhere|everything|something|anyplace but|except, other|rather than,
  instead of, apart|aside from, avoid, avoiding, skip, hate, hates, dislike, bans, sick|tired of,
  i|we|ive|weve? had enough of?, dont really?, dont need anything,
  doesnt, isnt, arent, cant, cannot, wont, no more, any food|cuisine but,
  wouldnt|didnt want|like, not a big|huge? fan of, dont think i|we|id
# A filter is no longer needed, which is not a request for its opposite.
withdrawal:
  doesnt|dont have|need to be|have, does|do not have|need to be|have, dont need, dont care about,
  no need for, forget about?, drop|remove|lose the, never mind the
# A food follows that the diner has just eaten.
pastMeal: i|we|ive|weve just|already? had|ate
# May stand between a negation and an ingredient: "can't have gluten".
eatingVerb: eat, eating, have, do, want, tolerate, contain, contains
allergyPrefix: allergic|allergy|allergies|intolerant|sensitive to, free of
allergySuffix: allergy|allergies friendly?, intolerance, intolerant, sensitive, sensitivity, free

# The speaker takes back what came before.
correction:
  no|oh wait, wait no?, actually, i mean|meant, scratch|forget|cancel that, sorry, or rather, no no, nah,
  on second thought|thoughts, better yet, changed my mind, make that, never mind, nevermind
# The rest of the previous request stays.
replacement:
  instead, instead of, rather than, make it, switch|change it|that? to, same but|thing, make that,
  i mean|meant
# Refers to the previous request.
refinement:
  only, also, as well, too, ones, those, them, these, cheaper, closer, nearer, fancier, pricier,
  less expensive|pricey|fancy, more affordable|expensive|upscale, better|higher rated

open: open, opens, opened, opening, open for business, open between
# Asks for the hours, not for what is open.
hoursQuestion: when, what time|times|hours|days|day, how late|early|long, hours
# Any time in the rest of the day.
laterToday: tonight, tonite, this evening|afternoon, later today|on, for later
until: until, till, til, untill, util, to, through, up to|until, close|closes|closing at
after: after, open between, past, later than, beyond, close|closes|closing after
before: before, by, earlier than
am: am, a m, in the morning
pm: pm, p m, p, in the afternoon|evening
oclock: oclock, o clock, ish

upperBound:
  under, below, less|cheaper than, at most, max, maximum, up to, no|not more than, not|nothing over|above,
  budget of|is, wont|dont|not|cant|without spend|spending|pay|cost more than,
  dont want to spend|pay more than
lowerBound: over, above, more|better|higher than, at least, atleast, minimum, no|not less than
# A number of diners follows, with or without "of" or "for".
countCue: party, party of, group, table, tables, seating, seat, seats
# Follows an amount that no record answers.
countUnit: people, persons, guests, adults, hour, hours, hours drive, hour drive
currency: dollar, dollars, buck, bucks, euro, euros, pounds, quid
rating: star, stars, rated, rating, ratings, rating|ratings of, plus star|stars, or more star|stars
