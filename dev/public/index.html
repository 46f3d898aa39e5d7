<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Skyspool</title>
        <link rel="icon" href="data:," />
        <style>
            html {
                height: 100%;
                background: #16181d;
                color-scheme: dark;
            }

            /* A rightward drag would otherwise go back in the browser's history. */
            html,
            body {
                overscroll-behavior: none;
            }

            body {
                height: 100%;
                margin: 0 auto;
                overflow: hidden;
                background: #000;
            }

            #root {
                display: flex;
                height: 100%;
                overflow: clip;
            }

            /* The transform makes the column the containing block of fixed elements. */
            @media (min-width: 600px) and (hover: hover) {
                body {
                    max-width: 412px;
                    transform: translateZ(0);
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
