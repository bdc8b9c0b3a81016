# Parts of a dish. Beside a dish ("mushroom pizza") they do not narrow the search. Alone, they find
# the categories that list them in dishes.yaml. A slash separates the spellings of one ingredient.
meat, beef, pork, lamb/mutton, veal, goat, duck, turkey, ham, bacon, pepperoni, salami, prosciutto,
chorizo, venison/deer, bison, rabbit, quail, liver, egg, tofu/bean curd, tempeh, seitan, paneer,
shrimp/prawn, salmon, tuna, cod, haddock, halibut, trout, tilapia, swordfish, snapper, sea bass,
flounder, sole, mahi mahi, catfish, anchovy, sardine, eel, squid, octopus, scallop, caviar,
cheese, cheddar, mozzarella, burrata, parmesan, feta, cream cheese, butter, peanut butter, milk,
yogurt/yoghurt, rice, bean, lentil, chickpea, quinoa, corn, wheat, potato, sweet potato, tomato, onion,
garlic, mushroom, truffle, spinach, kale, lettuce, cabbage, broccoli, cauliflower, asparagus,
artichoke, eggplant/aubergine, zucchini, okra, pumpkin, carrot, cucumber, avocado, jalapeno, pickle,
vegetable/veggie, fruit, pineapple, strawberry, blueberry, raspberry, banana, mango, coconut, peach,
vanilla, caramel, nut/tree nut, peanut, almond, pecan, walnut, pistachio, sesame, soy/soya,
sauce, gravy, broth, pesto, marinara, salsa, mayonnaise/mayo, cilantro, oat milk, almond milk,
soy milk, pumpkin spice
