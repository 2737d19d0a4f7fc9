"""Maps GICS classifications to the provider's industry names."""

import re

# The first pattern that matches the GICS sub-industry applies.
_SUB_INDUSTRY_PATTERNS = {
    "REIT|Real Estate": "Real Estate",
    "Retail|Stores": "Retail",
    "Aerospace": "Aerospace & Defense",
    "Airlines": "Airlines",
    "Automotive Parts|Tires": "Auto Components",
    "Automobile|Motorcycle": "Automobiles",
    "(Regional|Diversified) Banks": "Banking",
    "Brewers|Distillers|Soft Drinks": "Beverages",
    "Biotechnology": "Biotechnology",
    "Building Products": "Building",
    "Chemicals|Industrial Gases": "Chemicals",
    "Communications Equipment": "Communications",
    "Construction (&|Materials)": "Construction",
    "Education|Consumer Services": "Diversified Consumer Services",
    "Electrical|Electronic (Comp|Equip)": "Electrical Equipment",
    "Packaged Foods|Agricultural Products": "Food Products",
    "Hotels|Restaurants|Casinos|Leisure Facilities": "Hotels, Restaurants & Leisure",
    "[Ii]nsurance": "Insurance",
    "Leisure Products": "Leisure Products",
    "Life Sciences": "Life Sciences Tools & Services",
    "Air Freight|Marine": "Logistics & Transportation",
    "Machinery": "Machinery",
    "Containers|Packaging|Paper": "Packaging",
    "Pharmaceuticals": "Pharmaceuticals",
    "Research & Consulting|Human Resource": "Professional Services",
    "Rail|Ground Transportation": "Road & Rail",
    "Semiconductor": "Semiconductors",
    "Telecommunication|Carriers": "Telecommunication",
    "Apparel|Footwear": "Textiles, Apparel & Luxury Goods",
    "Tobacco": "Tobacco",
    "Trading Companies": "Trading Companies & Distributors",
}
_SECTOR_INDUSTRIES = {
    "Communication Services": "Media",
    "Consumer Discretionary": "Consumer products",
    "Consumer Staples": "Consumer products",
    "Financials": "Financial Services",
    "Industrials": "Commercial Services & Supplies",
    "Information Technology": "Technology",
    "Materials": "Metals & Mining",
}


def get_industry(sector: str, sub_industry: str) -> str:
    for pattern, industry in _SUB_INDUSTRY_PATTERNS.items():
        if re.search(pattern, sub_industry):
            return industry
    return _SECTOR_INDUSTRIES.get(sector, sector)
