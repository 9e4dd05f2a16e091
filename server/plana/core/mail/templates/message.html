<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f3f7f7; color: #102a2b; font: 15px/22px Inter, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word">
      <tr>
        <td style="padding: 20px 24px; border-radius: 20px 20px 0 0; background: #0b7575; color: #ffffff; font-size: 22px; font-weight: 700">
          Plana<span style="color: #ffa500">.</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 0 0 20px 20px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font-size: 20px; line-height: 26px">{{ content.subject }}</h1>
          {% for paragraph in content.paragraphs %}
          <p style="margin: 0 0 12px">{{ paragraph }}</p>
          {% endfor %}
          {% if content.figures %}
          <table width="100%" cellpadding="0" cellspacing="0">
            {% for label, value in content.figures %}
            <tr>
              <td style="padding: 10px 0; border-top: 1px solid #dde6e6">{{ label }}</td>
              <td align="right" style="padding: 10px 0; border-top: 1px solid #dde6e6; font-weight: 700">{{ value }}</td>
            </tr>
            {% endfor %}
          </table>
          {% endif %}
          {% for item in content.linked_items %}
          <p style="margin: 0; padding: 14px 0; border-top: 1px solid #dde6e6">
            <b>{{ item.title }}</b><br>{{ item.description }}<br>
            <a href="{{ item.link.url }}" style="display: inline-block; margin-top: 8px; padding: 11px 20px; border-radius: 22px; background: #0b7575; color: #ffffff; font-weight: 600; text-decoration: none">{{ item.link.label }}</a>
          </p>
          {% endfor %}
          {% if content.code %}
          <p style="margin: 16px 0; padding: 16px; border-radius: 12px; background: #dcf7f7; color: #0b7575; font-size: 28px; line-height: 34px; font-weight: 700; letter-spacing: 4px; text-align: center">{{ content.code }}</p>
          {% endif %}
          {% if content.button %}
          <p style="margin: 20px 0 0">
            <a href="{{ content.button.url }}" style="display: inline-block; padding: 14px 28px; border-radius: 26px; background: #0b7575; color: #ffffff; font-weight: 600; text-decoration: none">{{ content.button.label }}</a>
          </p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td align="center" style="padding: 16px; color: #546b6c; font-size: 13px">
          Plana, the case log for retina fellowships
          {% if content.footer_link %}
          <br><a href="{{ content.footer_link.url }}" style="color: #0b7575">{{ content.footer_link.label }}</a>
          {% endif %}
        </td>
      </tr>
    </table>
  </body>
</html>
