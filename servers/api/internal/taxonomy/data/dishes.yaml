# What the places of each category usually serve, so that "pad thai" finds Thai restaurants. A place
# that lists the dish itself, or has it in its name, ranks above them.
#
# An entry may be a category or an ingredient. Any other entry declares a dish; a slash separates its
# spellings, at its first mention. Keep the keys in alphabetical order.
afghan: kebab, mantu, bolani, kabuli pulao
american:
  comfort food, meatloaf/meat loaf, mac and cheese/macaroni and cheese/mac n cheese/macaroni,
  pot roast, pot pie, mashed potatoes, baked potato, chili/chilli/chili con carne, onion rings,
  grilled cheese, club sandwich, sloppy joe, pork chop, tater tots/tots, mozzarella sticks,
  chicken tenders/chicken fingers/chicken strips, fried pickles, potato skins, potato, turkey, beef,
  potato salad, stuffing, casserole, deviled eggs, cheese curds, jalapeno poppers
argentinian: empanada, asado, milanesa, choripan, chimichurri, alfajor
asian: noodle, stir fry/stirfry, fried rice, spring roll, rice, tofu
austrian: schnitzel/wiener schnitzel, strudel/apple strudel, sachertorte
bagel: lox, bialy, cream cheese, coffee
bakery:
  pastry, cake, cupcake, cookie, pie, bread, sourdough, baguette, croissant, muffin/english muffin,
  scone, brownie, cinnamon roll/cinnamon bun/sticky bun, eclair, macaron/macaroon, tart, cannoli,
  brioche, challah, danish pastry, strudel, apple pie, key lime pie, pecan pie, pumpkin pie,
  birthday cake, carrot cake, red velvet cake, cheesecake/cheese cake, coffee cake, quiche,
  biscotti, gingerbread, pound cake, turnover, whoopie pie, shortbread, dessert
balkan: cevapi/cevapcici, burek/borek
bar:
  pub, sports bar, dive bar, beer, wine, cocktail, whiskey/whisky, bourbon, scotch, vodka, gin, rum,
  tequila, mezcal, cider, ale, lager, ipa, pilsner, stout/guinness, pint, martini, mojito,
  margarita, negroni, daiquiri,
  bloody mary, pina colada, mai tai, gin and tonic, spritz/aperol spritz, lounge
barbecue:
  ribs/spare ribs/baby back ribs/spareribs, brisket, pulled pork, burnt ends, smoked meat, tri tip,
  cornbread/corn bread, coleslaw/cole slaw, baked beans, meat, pork, beef
belgian: waffle, moules frites, mussels, fries
brazilian: feijoada, picanha, pao de queijo, coxinha, churrasco, moqueca
breakfast: brunch, omelette/omelet/omlet/omlette, eggs benedict, scrambled eggs, bacon and eggs,
  french toast, hash browns/hashbrowns, home fries, biscuit/biscuits and gravy, oatmeal/porridge,
  granola, cereal, toast, avocado toast, frittata, breakfast sandwich, egg, bacon, eggs florentine,
  corned beef hash, continental breakfast
british:
  fish and chips, shepherds pie/cottage pie, bangers and mash, beef wellington, yorkshire pudding,
  sunday roast, scotch egg, haggis, pasty, english breakfast/full english
burger: american, fries, onion rings, slider, patty melt, veggie burger, milkshake/milk shake/shake/malt
burmese: tea leaf salad, mohinga
cajun: gumbo, jambalaya, etouffee, po boy/poboy, crawfish/crayfish, beignet, red beans and rice,
  muffuletta, andouille, alligator/gator
canadian: poutine
caribbean: jerk chicken, oxtail, plantain/platano, roti, curry goat, rice and peas, conch, goat
chicken: fried chicken, wings, chicken tenders, chicken nuggets/nuggets, chicken sandwich,
  rotisserie chicken/roast chicken/rotisserie, chicken and waffles, hot chicken, chicken breast,
  chicken thigh, drumstick
chinese: dumpling, lo mein/lomein, chow mein/chowmein, chow fun, chop suey, egg roll/eggroll,
  wonton/won ton/wonton soup, peking duck/beijing duck, orange chicken, sesame chicken,
  kung pao/kung pow/kung po/kung pao chicken/kung pow chicken,
  general tso/general tso chicken/general gao/general gao chicken, mapo tofu/ma po tofu,
  sweet and sour/sweet and sour chicken, hot and sour soup, egg drop soup, egg foo young,
  moo shu/mu shu/mushu, moo goo gai pan, char siu, bao/baozi/pork bun/steamed bun, congee,
  soup dumpling/xiao long bao, scallion pancake, crab rangoon, dan dan noodles, mongolian beef,
  beef and broccoli, hand pulled noodles, shumai/siu mai, duck, pork, bok choy, cashew chicken,
  lemon chicken, fortune cookie, moon cake/mooncake, dim sum
cocktail: martini, mojito, margarita, negroni, daiquiri, mai tai, mimosa
coffee:
  espresso/expresso, latte/cafe latte, cappuccino, americano, macchiato, mocha, cortado, flat white,
  cold brew, frappe/frappuccino, pour over, french press, cafe au lait, decaf, caffeine, cup of joe,
  hot chocolate/cocoa/hot cocoa, chai/chai latte/chai tea, tea, muffin, scone, black coffee,
  drip coffee
colombian: arepa, empanada, bandeja paisa, ajiaco
cuban: cubano/cuban sandwich, ropa vieja, picadillo, plantain
deli: pastrami, corned beef, reuben/ruben, roast beef, knish, matzo ball soup, cheese, salami, ham
dessert: cheesecake, brownie, pudding, cobbler, fudge, mousse, parfait, funnel cake, custard
diner: pancake, waffle, pie, comfort food, meatloaf, milkshake, patty melt, grilled cheese
dominican: mangu, mofongo, sancocho
donut: fritter/apple fritter, cruller, coffee, dessert
eastern_european: pierogi/perogi/pierogy, borscht/borsch, goulash, stuffed cabbage, blintz/blini
egyptian: koshari, ful medames
ethiopian: injera, doro wat, tibs, kitfo
filipino: adobo/chicken adobo, lumpia, pancit, sisig, lechon, halo halo, sinigang
fish_and_chips: chips
food_truck: street food
french:
  bistro, crepe, escargot/snails, coq au vin, ratatouille, bouillabaisse, foie gras, duck confit,
  steak frites, french onion soup/onion soup, croque monsieur/croque madame, souffle, creme brulee,
  beef bourguignon/bourguignon, cassoulet, quiche, charcuterie, tartare/steak tartare, frog legs, duck
fries: chips
georgian: khachapuri, khinkali
german: sausage, schnitzel, pretzel, sauerkraut, sauerbraten, spaetzle/spatzle, strudel,
  flammkuchen/tarte flambee
greek: gyro, souvlaki, moussaka, spanakopita, tzatziki, saganaki, greek salad, baklava, pastitsio,
  dolma/dolmades/grape leaves, lamb, feta, octopus, skordalia, avgolemono, loukoumades
hawaiian: loco moco, spam musubi/musubi, kalua pork, shave ice
himalayan: momo, thukpa
hot_dog: corn dog/corndog, chili dog, coney dog, sausage
hungarian: langos, paprikash
ice_cream:
  gelato, sundae, soft serve, sorbet/sherbet, milkshake, banana split, frozen custard, popsicle,
  ice cream cone, ice cream sandwich, ice cream cake, root beer float, italian ice/water ice,
  shaved ice/snow cone
indian:
  curry, tikka masala/chicken tikka/tikka, butter chicken, biryani/biriyani/briyani, naan/naan bread,
  tandoori/tandoori chicken/tandoor, samosa, vindaloo, korma, saag/saag paneer/palak paneer,
  dal/daal/dhal, chana masala, masala, pakora, chaat, pani puri, thali, rogan josh, lassi, paratha,
  roti, gulab jamun, aloo gobi, dosa/masala dosa, idli, uttapam, paneer, lamb, goat, lentil
indonesian: nasi goreng, mie goreng, rendang, satay, gado gado, tempeh
irish: corned beef and cabbage, shepherds pie, irish stew, boxty
italian:
  pasta, spaghetti, lasagna/lasagne, ravioli, gnocchi, fettuccine/fettuccini/fettucini, penne,
  linguine/linguini, rigatoni, tortellini, tagliatelle, ziti, manicotti, cannelloni, carbonara,
  alfredo, bolognese, cacio e pepe, risotto, polenta, osso buco, meatball/meat ball, bruschetta,
  chicken parmesan/chicken parm/chicken parmigiana, eggplant parmesan/eggplant parm/parmigiana,
  marsala, piccata, scampi, antipasto/antipasti, caprese, carpaccio, arancini, minestrone, focaccia,
  garlic bread, breadsticks/bread sticks, tiramisu, panna cotta, cannoli, calamari, veal,
  prosciutto, pesto, marinara, mozzarella, burrata, truffle, eggplant, tetrazzini, cacciatore,
  saltimbocca, pasta primavera/primavera, porchetta, zeppole, affogato
jamaican: beef patty/jamaican patty, ackee
japanese:
  tempura, teriyaki/teriyaki chicken, katsu/tonkatsu, yakitori, yakisoba, gyoza, okonomiyaki,
  takoyaki, donburi, gyudon/beef bowl, bento/bento box, miso soup/miso, edamame, onigiri, karaage,
  sukiyaki, yakiniku, mochi, sake/saki
jewish: matzo ball soup, latke, knish, pastrami, blintz, kugel
juice: smoothie, lemonade, orange juice, wheatgrass, kombucha, fruit
kebab: shawarma, gyro, falafel
korean:
  korean barbecue, bibimbap/bi bim bap/bibimbop, bulgogi, kimchi/kimchee, japchae, galbi/kalbi,
  tteokbokki, gimbap/kimbap, soondubu/sundubu, soju
latin_american: empanada, plantain, flan, tres leches, rice and beans, yuca
malaysian: laksa, nasi lemak, roti canai, rendang, satay, char kway teow
mediterranean:
  falafel, shawarma, gyro, kebab, hummus/humus/hommus, pita/pita bread, tabbouleh/tabouli,
  baba ganoush/baba ghanoush, mezze/meze, couscous, lamb chop, lamb
mexican: taco, burrito, tex mex, quesadilla, enchilada, fajita, nachos, tamale, tostada, torta,
  chimichanga, guacamole/guac, queso, chips and salsa, carnitas, carne asada, al pastor, barbacoa,
  birria, mole, pozole/posole, menudo, elote, chilaquiles, huevos rancheros,
  chile relleno/chili relleno, taquito, flauta, gordita, chalupa, sope, tortilla, tortilla soup,
  breakfast burrito, breakfast taco, burrito bowl, taco salad, taco truck, churro, horchata,
  margarita, tequila, salsa, chorizo, bean, chips and guac, sopapilla, machaca, adovada,
  chile verde, refried beans, tlayuda
middle_eastern:
  falafel, shawarma, kebab, hummus, pita, tabbouleh, baba ganoush, mezze, baklava, kofta/kofte,
  kibbeh, fattoush, shakshuka, manakish, kunafa/knafeh, dolma, lamb, pilaf, labneh, halloumi
north_african: couscous, tagine/tajine, harira, merguez
pakistani: biryani, curry, nihari, haleem, karahi, naan, samosa
persian: tahdig, ghormeh sabzi, koobideh, fesenjan
peruvian: ceviche, lomo saltado, pollo a la brasa, anticucho
pizza: italian, calzone, stromboli, margherita/pizza margherita, deep dish, flatbread, garlic knots,
  pepperoni
polish: sausage, zapiekanka/zapiekanki, bigos
portuguese: bacalhau, pastel de nata, piri piri/peri peri, linguica
pub: irish pub, gastropub, bar and grill
puerto_rican: mofongo, pernil, tostones
ramen: tonkotsu, shoyu, tsukemen, tantanmen
salad: caesar salad/ceasar salad/cesar salad/caeser salad, cobb salad, chef salad, kale, vegetable
salvadoran: pupusa
sandwich:
  wrap, sub/submarine/submarine sandwich/sub sandwich/italian sub, hoagie, grinder, panini/panino,
  blt, cheesesteak/cheese steak/philly cheesesteak/philly cheese steak, club sandwich,
  grilled cheese, tuna melt, french dip, italian beef, reuben, roast beef, piadina, turkey, ham,
  egg salad, tuna salad, chicken salad, monte cristo, pbj/peanut butter and jelly
scandinavian: swedish meatballs, smorrebrod, gravlax, herring
seafood:
  oyster, fish and chips, lobster, lobster roll, crab/crab legs, crab cake/crabcake, clam, mussels,
  chowder/clam chowder, bisque, calamari, ceviche, crawfish, cioppino, shrimp cocktail, fish fry,
  surf and turf, shrimp, salmon, tuna, cod, haddock, halibut, trout, tilapia, swordfish, snapper,
  sea bass, flounder, sole, mahi mahi, catfish, sardine, squid, octopus, scallop, caviar, steamers,
  lobster tail, clambake/clam bake, seafood boil
singaporean: laksa, chili crab, hainanese chicken
smoothie: juice, acai, protein shake
soup: chowder, bisque, stew, chili, chicken noodle soup, minestrone, gazpacho, broth
south_asian: asian
southern:
  soul food, comfort food, fried chicken, chicken and waffles, grits/shrimp and grits, collard greens,
  cornbread, hush puppies/hushpuppies, chicken fried steak/country fried steak, biscuit,
  fried green tomatoes, cobbler, catfish, okra
spanish: tapas, paella, gazpacho, patatas bravas, jamon, croqueta/croquette, churro, sangria
steak:
  ribeye/rib eye, filet mignon/fillet mignon, sirloin, t bone, porterhouse, prime rib, beef tenderloin,
  new york strip, wagyu/kobe beef, surf and turf, lamb chop, pork chop, baked potato, meat, beef
sushi: sashimi, nigiri, maki, sushi roll, california roll, hand roll, tuna roll, chirashi, eel, tuna
taiwanese: beef noodle soup, popcorn chicken
tea: matcha/matcha latte, green tea, iced tea/ice tea/sweet tea, afternoon tea/high tea, chai
thai:
  curry, pad thai/phad thai, pad see ew, drunken noodles/pad kee mao, tom yum/tom yam/tom yum soup,
  tom kha, green curry, red curry, yellow curry, massaman/massaman curry, panang/panang curry,
  papaya salad/som tam, larb, khao soi, satay, sticky rice, thai tea/thai iced tea
turkish: lahmacun, pide, kumpir, gozleme, manti, burek
uzbek: plov, lagman, manti
venezuelan: arepa, cachapa, tequeno
vietnamese: pho, banh mi/bahn mi/banh mi sandwich, bun bo hue, bun cha, summer roll, vermicelli, banh xeo
wine_bar: champagne, prosecco, cabernet, merlot, chardonnay, pinot noir, riesling, sangria
west_african: jollof/jollof rice, fufu, suya, egusi
