// Everyday words: foods, dishes and amounts. Plurals are implied, and accents are ignored.

export const ingredients = `
  acai apple applesauce apricot avocado avo banana berry blackberry blackcurrant blueberry cantaloupe cherry
  citrus clementine coconut cranberry currant date dragonfruit durian fig fruit gooseberry grape grapefruit guava
  honeydew jackfruit kiwi kiwifruit lemon lime longan lychee mandarin mango mangoes melon mulberry nectarine orange
  papaya passionfruit passion pawpaw peach pear persimmon pineapple plantain plum pomegranate pomelo prune quince
  raisin raspberry rhubarb rockmelon satsuma strawberry sultana tamarind tangerine watermelon chikoo feijoa
  artichoke arugula asparagus aubergine bamboo bean beansprout beet beetroot bok pak choy choi broccoli broccolini
  brussels brussel butternut cabbage capsicum carrot cassava cauliflower cauli celeriac celery chard chickpea
  chilli chili collard corn courgette cress cucumber daikon edamame eggplant endive fava fennel garlic ginger gourd
  jicama kale kohlrabi kumara leek legume lentil lettuce lima maize mangetout marrow mushroom nori okra olive
  onion parsnip pea pepper pickle gherkin pinto potato potatoes pumpkin radish rutabaga salad scallion shallot
  spinach spud swede sweetcorn taro tomato tomatoes turnip ube veg vegetable veggie vegie watercress yam yuca
  zucchini cannellini borlotti haricot adzuki mung kabocha lotus cob floret
  bacon bass beef brisket chorizo clam cod cutlet drumstick egg fillet filet flounder gammon haddock hake halibut
  ham herring kipper mackerel meat meatball meatloaf mince mussel mutton oyster pepperoni plaice pollock pork prawn
  prosciutto quorn salami salmon sardine sausage scallop seafood seitan shrimp snapper sole squid calamari steak
  tempeh tilapia tofu trout tuna veal venison yolk anchovy barramundi catfish flathead whiting oxtail pastrami
  brie butter buttermilk camembert cheddar cheese colby cream creme curd custard edam feta fraiche frais fromage
  ghee gouda gruyere halloumi kefir labneh margarine mascarpone milk breastmilk breast formula mozzarella paneer
  parmesan queso quark ricotta skyr yoghurt yogurt yoghourt dairy almond cashew chia flax flaxseed hazelnut hemp
  linseed macadamia nut peanut pecan pistachio sesame tahini walnut soy soya amaranth barley bran buckwheat bulgur
  cereal cornmeal couscous farro flour freekeh grain granary granola millet muesli multigrain oat oatmeal polenta
  porridge quinoa rice rye semolina sorghum spelt tapioca sago teff wheat wholegrain wholemeal wholewheat basmati
  basil cardamom chive cilantro cinnamon cocoa coriander cumin dill herb mint nutmeg oregano paprika parsley
  rosemary saffron sage salt spice sugar thyme turmeric vanilla vinegar oil honey maple syrup jam jelly marmalade
  ketchup mayo mayonnaise mustard gravy sauce relish chutney salsa pesto marinara passata aioli ranch stock broth
`;

export const dishes = `
  bagel baguette bap biscuit bickie bikkie bread breadstick brioche brownie bun cake candy caramel cheesecake choc
  chocolate ciabatta cobbler cookie cornbread cornflake crepe crispbread croissant crouton crumpet crust cupcake
  dessert donut doughnut flapjack focaccia frosting fudge gelato gingerbread graham icecream icing jello lamington
  loaf lolly lollipop macaron marshmallow meringue mousse muffin oatcake pancake pastry pavlova pie pikelet popcorn
  popsicle pretzel pudding pud puff ricecake rusk scone shortbread sorbet sourdough sundae tart tiramisu toastie
  trifle wafer waffle bar bark baton banger burger cheeseburger hamburger hotdog casserole chip chowder coleslaw
  slaw compote coulis croquette dumpling fishcake frittata fritter goujon gratin grits hash hotpot nugget omelet
  omelette pasty patty puree quiche rissole sandwich sanga sarnie butty schnitzel skewer soup stew tender wedge
  yorkshire yorkie stroganoff goulash gumbo jambalaya ratatouille souffle fondue parmi parma snag damper benedict
  alfredo arancini bol bolognese bruschetta calzone cannelloni carbonara farfalle fettuccine fusilli gnocchi lasagna
  lasagne linguine mac macaroni minestrone orzo pasta pastina penne pizza margherita ragu ravioli rigatoni risotto
  rotini spag spaghetti tagliatelle tortellini orecchiette parmigiana panini cacciatore napolitana
  arepa arroz atole burrito caldo carne carnitas ceviche chilaquiles churro con de empanada enchilada fajita feijoada
  feijao flan frijoles gazpacho guacamole guac horchata huevos leche nacho paella pao picadillo pollo pozole pupusa
  quesadilla queijo rancheros refried sancocho sopa fideo taco tamale tortilla tostada tostones albondigas elote
  aloo appam bhaji bhindi biryani chaat chai chana chapati chapatti chawal cheela chilla chole curry daal dahi dal
  dalia dhal dahl dhokla dosa dosai gobi halwa halva idli idly jalebi jeera kadhi keema kheer khichdi khichri kichdi
  kitchari kofta korma kulfi ladoo laddu lassi makhana makhani masala masoor matar methi moong murgh naan pakora
  palak papad paratha payasam poha pongal poppadom pulao pilau puri poori ragi raita rajma rasam roti saag sabzi
  sabji sambar samosa suji sooji tandoori thepla tikka tikki toor upma uttapam vada besan gulab jamun haleem
  adobo bao banh baozi bento bibimbap bulgogi cha char chow congee cuon dashi dim sum donburi fan foo gai gimbap
  kimbap goreng gyoza japchae jiaozi jjigae jook juk katsu kimchi laksa lemak lugaw lumpia mandu mantou mapo mee
  mein mi miso mochi nasi natto okayu okonomiyaki onigiri pancit pho ramen rendang sashimi satay sinigang siu soba
  somen sushi sukiyaki tamago tamagoyaki tempura teriyaki tinola tom tonkatsu tteok tteokbokki udon wonton yakisoba
  yakitori vermicelli hainanese kung chawanmushi bubur champorado khao massaman
  baba ganoush ghanoush baklava borek dolma falafel fattoush flatbread ful medames gozleme gyro harira houmous hummus
  hommus kebab kibbeh kofte koshari lavash manakish menemen molokhia moussaka mujadara pilaf pita pitta shakshuka
  shawarma souvlaki spanakopita tabbouleh tabouli tagine tahdig tzatziki zaatar avgolemono ghormeh
  ackee akara amala banku bobotie callaloo chakalaka eba egusi ewedu fufu garri githeri injera jerk jollof kenkey
  mandazi matoke mealie moi moin ogi pap sadza saltfish shiro sukuma wiki suya ugali uji waakye wat wot doro misir
  blini blintz borscht bratwurst challah colcannon haggis kasha kielbasa kugel latke matzo matzah pelmeni pierogi
  rosti sauerkraut spaetzle spatzle strudel syrniki varenyky neeps tatties bircher poutine kedgeree croque au
  cheerio weetabix weetbix weet bix brek shreddies krispies marmite vegemite nutella babybel bamba oreo ritz milo
  petits petit filous yoplait organix gerber ella heinz hipp aptamil similac enfamil kendamil pirouette melty tim tam
  babyccino babycino cocoa coffee cordial juice latte cappuccino lemonade milkshake smoothie soda tea wine beer
`;

export const mealsAndAmounts = `
  breakfast brekkie brekky brunch dinner food lunch meal snack supper takeaway takeout buffet platter recipe
  ingredient solids poach steam stewed saute sauteed braise blend dice season marinate scrambled whisked cooked
  spoonful handful mouthful bowlful cupful plateful forkful teaspoon tablespoon tsp tbsp portion serving helping
  chunk strip sliver segment spear dollop morsel scrap smidge pinch slab gram gm ml mls oz ounce fl litre liter
  pint pound lb kg cm km medium
`;
