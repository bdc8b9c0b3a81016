# Words that are neither a subject nor a filter, in the notation of grammar.yaml. A word in no data
# file may be a name or a food, so concrete nouns that names use ("garden", "king") stay out.

# Function words and politeness, which any request may have.
filler:
  um, umm, uh, uhh, uhm, er, erm, ah, ahh, oh, ooh, hm, hmm, hmmm, mm, mmm, mhm, huh, eh, ugh, well, ok,
  okay, alright, all right, yeah, yea, yes, yep, yup, sure, hi, hii, hello, hey, howdy, yo, yall, please, pls,
  plz, thanks, thank you, kindly, excuse|pardon me, good morning|afternoon|evening, hey|hi|you guys,
  hey|hi|hello|ok|okay siri|google|car|computer|there, saybite, say bite, dude, bro, buddy, hey|oh man,
  oh my? god|gosh, for gods|goodness sake, damn, darn, freaking, fucking, lol, blah, me, us, myself,
  ourselves, ive, ill, wed, youd, youre, youve, it, its, itself, there, theres, here, heres, what, whats,
  whatever, whichever, wherever, where, which, who, whos, whose, why, why not, how, whether, if, are, do,
  been, being, may, might, must, shall, gonna, gotta, got, lemme, let, like, love, prefer, preferably,
  ideally, hopefully, possibly, possible, perhaps, probably, definitely, honestly, basically, literally,
  seriously, totally, absolutely, especially, exactly, simply, truly, desperately, badly, relatively,
  slightly, roughly, approximately, even, ever, still, yet, again, anyway, though, then, than, as, about,
  into, onto, up, out, down, within, between, per, away, apart, else, other, others, either, both, each,
  every, all, many, much, such, several, lot, lots, alot, plenty, a bit|little|tad, a little bit, bit, least,
  enough, kind, kinds, sort, sorts, type, types, style, go, take, make, tell, help, list, know, see,
  available, located, radius, range, area, distance, price, prices, priced, pricing, cost, costs, person,
  people, per|a person|head|plate|entree|meal, menu, menus, dish, dishes, item, items, choice, choices,
  entree, entrees, stuff, thing, things, results, asap, pronto, stat, immediately, right away, soon,
  dont|not know|care|mind|sure, no idea|preference|matter, doesnt matter, cant decide|wait|find|remember,
  or so|better|higher|more|less|above|under|something|whatever, and up|above, sounds|sound good|great?,
  would be good|great|nice, friendly to|for

# Words of ordinary conversation. Many of them suggest that the speech is not a request.
ordinary:
  he, she, him, hes, shes, theyre, theyve, were, weve, was, wasnt, werent, did, didnt, had, havent, hasnt,
  wouldnt, couldnt, shouldnt, because, cause, since, while, during, although, unless, once, already, always,
  usually, often, sometimes, recently, later, earlier, yesterday, last, next, ago, someone, somebody,
  anyone, anybody, everyone, everybody, everything, nobody, none, own, same, different, certain, specific,
  particular, various, multiple, whole, entire, typical, usual, normal, regular, general, average, current,
  exact, full, extra, right, left, back, ahead, straight, together, alone, bad, worst, wrong, poor, hard,
  easy, easiest, easily, ready, busy, tired, sick, closed, closes, closing, low, lowest, highest, higher,
  lower, longest, shortest, second, third, appropriate, suitable, necessary, important, similar, worth,
  think, thinking, thought, believe, guess, wonder, wondering, suppose, supposed, hope, hoping, wish, feel,
  feeling, feels, felt, mean, say, says, said, told, ask, asked, talk, hear, heard, listen, read, remember,
  forgot, forget, knows, known, knew, seen, saw, seem, seems, looks, looked, found, locating, seeking, seek,
  wanted, wanting, needed, needing, liked, likes, loves, loved, enjoy, enjoys, gets, getting, gotten, gives,
  giving, given, gave, goes, going, went, gone, come, comes, coming, came, leave, leaving, arrive, headed,
  heading, driving, walk, walking, travel, traveling, visiting, passing, turn, stop, stops, stopping, start,
  starts, begin, stay, stays, staying, keep, keeps, live, lives, meet, sit, sitting, taking, taken, took,
  making, made, doing, done, put, set, pull, pick, choose, select, decide, check, verify, confirm, display,
  send, contact, connect, assist, direct, guide, navigate, plan, planning, arrange, arranging, schedule,
  hold, host, hosts, throw, run, runs, running, catch, kill, die, hit, hook, fix, satisfy, impress, treat,
  spend, spending, charge, charges, afford, purchase, ordering, served, sold, offered, provided, allowed,
  accepted, required, permitted, included, considered, received, listed, reviewed, recommended, suggested,
  accommodate, accommodates, accommodations, carry, carries, cook, cooks, cooked, cooking, prepare,
  prepares, prepared, taste, tastes, tasting, ate, feed, happen, happens, exist, matter, care, mind, tried,
  am|are|be|im|its|is|were|was|youre|hes|shes|theyre|too|running|getting late, see you,
  pick up the|my|our kids|kid|dog, time, day, days, week, month, year, hour, moment, name, names, number,
  numbers, phone|telephone number|numbers, telephone, address, addresses, directions, direction, map, gps,
  website, information, info, details, listing, listings, location, locations, zip code?, review, reviews,
  score, scores, yelp com?, zagat, way, idea, question, chance, mood, money, amount, level, size, sizes,
  part, bunch, form, forms, amenity, amenities, specialty, specialties, flavor, flavors, flavours, variety,
  selection, assortment, stomach, appetite, car, traffic, weather, news, wife, husband, girlfriend,
  boyfriend, partner, spouse, fiance, fiancee, friend, friends, parents, mom, dad, mother, father, son,
  daughter, sister, brother, in laws, boss, coworkers, colleagues, guests, customers, adults, table, tables,
  seat, seats, party of, drink, beverage, beverages, thirsty, soda

# Approval that the ranking already accounts for.
praise:
  good, great, best, better, nice, nicer, nicest, decent, fine, finest, top, top notch, first rate|class,
  excellent, amazing, awesome, fantastic, fabulous, terrific, wonderful, incredible, outstanding,
  exceptional, superb, stellar, perfect, greatest, lovely, solid, killer, proper, real, tasty, tastiest,
  delicious, yummy, scrumptious, flavorful, mouthwatering, mouth watering, exquisite, favorite, favourite,
  high|good|top|best? quality
