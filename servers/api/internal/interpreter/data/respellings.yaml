# Each key replaces its phrases before parsing: what speech recognizers hear for it, and typos that
# are too short or too far off for the one-letter correction.
acai bowl: asahi|assai bowl
affordable: afordible
appetizers: apps
bagels: beagles
banh mi: ban|bon|bun me, bon mi, banh me
biryani: beer yanni, brianni
breakfast: break fast, brekkie
burger: berger, burgar
celiac: silly yak
cheap: cheep
closest: closet, closets, clostest
coffee: coffe, cofee
dessert: desert
desserts: deserts
dim sum: dim some|sun
falafel: fall awful, full awful
gluten: glutton, glutin, gluton
gnocchi: nyoki, gnocci
gyro place: euro|hero place
gyros: yeeros, giros
halal food: hello|hollow food
halal: hallal, halaal
mussels: muscles
naan: non bread, nan bread?
nearby: nearbye, neaby, nerby
nearest: nearst, neares
pad thai: pad tie|tai|ty, pat thai
pho: faux, foe, fuh, pha
pizza: piza, pizzza, peetza
poke bowl: pokey|poker|poki bowl, pokeball
quesadilla: case a|of dia|dilla, kesadilla
quiche: keesh
ramen: raman, rahmen, roman|raymond noodles
restaurant:
  restraunt, resteraunt, resturaunt, restoraunt, resturant, resturent, restarant, restrant,
  restauran, restraurant, restaraunt, resterant, resaurant, restorant, rest a? ront
restaurants:
  restraunts, resteraunts, resturaunts, restoraunts, resturants, resturents, restarants, restrants,
  restaraunts, resterants
steak: stake
steakhouse: stakehouse
sushi: sue she, suchi, shushi, susi
thai food: tie|tai|thigh|ty|tye food|cuisine
thai place: tie|tai|thigh|ty|tye place|places
thai restaurant: tie|tai|thigh|ty|tye restaurant|restaurants
thai takeout: tie|tai|thigh|ty|tye takeout
vegan food: vegas|begin food
wifi: wi fi, why fi|fly
within: with in
