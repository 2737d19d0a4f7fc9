<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$name, Form $form</title>
    <style>
      body {
        margin: 0 auto;
        padding: 20px;
        max-width: 720px;
        font:
          16px/1.5 Georgia,
          serif;
        color: #111;
        background: #fff;
      }
      header {
        padding-bottom: 12px;
        border-bottom: 3px double;
        text-align: center;
      }
      h2 {
        font-size: 18px;
      }
      table {
        width: 100%;
        border-collapse: collapse;
      }
      th,
      td {
        padding: 8px 4px;
        border-bottom: 1px solid #ccc;
        text-align: right;
      }
      th:first-child {
        text-align: left;
      }
    </style>
  </head>
  <body>
    <header>
      <p>Sample document. The figures are invented and nothing was filed.</p>
      <h1>Form $form</h1>
      <p><strong>$name</strong><br />$exchange: $symbol</p>
      <p>Period ended $period_end<br />Filed $filed_date</p>
    </header>
    <h2>Results of operations</h2>
    <p>
      The company reported the following results for quarter $quarter of fiscal
      $year, compared with the same quarter of the prior year.
    </p>
    <table>
      <tr>
        <th></th>
        <th>$year</th>
        <th>$prior_year</th>
      </tr>
      <tr>
        <th>Revenue (millions)</th>
        <td>$revenue</td>
        <td>$prior_revenue</td>
      </tr>
      <tr>
        <th>Earnings per share</th>
        <td>$eps</td>
        <td>$prior_eps</td>
      </tr>
    </table>
    <h2>Liquidity and capital resources</h2>
    <p>
      Management expects cash on hand and cash from operations to cover
      operating needs and planned investment for the next twelve months.
    </p>
    <h2>Risk factors</h2>
    <p>
      Results may be affected by changes in demand, competition, input costs,
      interest rates and regulation.
    </p>
  </body>
</html>
