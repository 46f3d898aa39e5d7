export const CREDIT_SECTIONS = [
    {
        title: "Weather",
        credits: [
            {
                name: "NOAA GOES satellites",
                description: "GeoColor imagery by CIRA and NOAA NESDIS",
                url: "https://www.star.nesdis.noaa.gov/GOES/"
            },
            {
                name: "NOAA radar mosaic",
                description: "Multi-Radar Multi-Sensor reflectivity",
                url: "https://www.nssl.noaa.gov/projects/mrms/"
            },
            {
                name: "National Weather Service",
                description: "Forecasts and current conditions",
                url: "https://www.weather.gov/"
            }
        ]
    },
    {
        title: "Map",
        credits: [
            {
                name: "MapLibre",
                description: "The globe · BSD and MIT licenses",
                url: "https://maplibre.org/"
            },
            {
                name: "Natural Earth",
                description: "Coasts, lakes and borders · Public domain",
                url: "https://www.naturalearthdata.com/"
            },
            {
                name: "US Census Bureau",
                description: "States and counties · Public domain",
                url: "https://www.census.gov/geographies/mapping-files.html"
            },
            {
                name: "GeoNames",
                description: "City names · CC BY 4.0",
                url: "https://www.geonames.org/"
            },
            {
                name: "© OpenStreetMap contributors",
                description: "Time zone boundaries · ODbL",
                url: "https://www.openstreetmap.org/copyright"
            },
            {
                name: "IANA Time Zone Database",
                description: "Local times · Public domain",
                url: "https://www.iana.org/time-zones"
            }
        ]
    },
    {
        title: "Artwork",
        credits: [
            {
                name: "NASA Blue Marble",
                description: "The Earth on the welcome screen",
                url: "https://visibleearth.nasa.gov/collection/1484/blue-marble"
            },
            {
                name: "Meteocons",
                description: "Weather icons by Bas Milius · MIT License",
                url: "https://github.com/basmilius/meteocons"
            },
            {
                name: "Lucide",
                description: "Interface icons · ISC and MIT licenses",
                url: "https://lucide.dev/license"
            },
            {
                name: "Roboto",
                description: "Typeface · SIL Open Font License",
                url: "https://github.com/googlefonts/roboto-classic"
            }
        ]
    }
];
